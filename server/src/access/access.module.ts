import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { ShopsModule } from '../shops/shops.module';
import { AccessGuard } from './access.guard';
import { OpenShopsController } from './open-shops.controller';
import { OpenShopsService } from './open-shops.service';
import { ProxyController } from './proxy.controller';
import { ProxyService } from './proxy.service';
import { StandingService } from './standing.service';

@Module({
  imports: [AccountsModule, ShopsModule],
  controllers: [OpenShopsController, ProxyController],
  providers: [AccessGuard, OpenShopsService, ProxyService, StandingService],
  exports: [AccessGuard, StandingService],
})
export class AccessModule {}
