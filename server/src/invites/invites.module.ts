import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../integrations/mail/mail.module';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { JoiningService } from './joining.service';
import { PendingInvitesService } from './pending-invites.service';
import { PlacesService } from './places.service';

@Module({
  imports: [AccountsModule, MailModule],
  controllers: [InvitesController],
  providers: [InvitesService, JoiningService, PendingInvitesService, PlacesService],
  exports: [InvitesService],
})
export class InvitesModule {}
