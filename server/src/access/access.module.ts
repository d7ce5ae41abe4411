import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { AccessGuard } from './access.guard';
import { OpenShopsController } from './open-shops.controller';
import { OpenShopsService } from './open-shops.service';
import { StandingService } from './standing.service';

@Module({
  imports: [AccountsModule],
  controllers: [OpenShopsController],
  providers: [AccessGuard, OpenShopsService, StandingService],
  exports: [AccessGuard, StandingService],
})
export class AccessModule {}
