import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { InvitesModule } from '../invites/invites.module';
import { AdministeredShops } from './administered-shops';
import { StaffRoster } from './staff-roster';
import { StaffController } from './staff.controller';
import { StaffService } from './staff.service';

@Module({
  imports: [AccountsModule, InvitesModule],
  controllers: [StaffController],
  providers: [AdministeredShops, StaffRoster, StaffService],
})
export class StaffModule {}
