import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../integrations/mail/mail.module';
import { ShopsModule } from '../shops/shops.module';
import { DeliveryService } from './delivery.service';
import { InboxService } from './inbox.service';
import { LiveService } from './live.service';
import { NoticesJobs } from './notices.jobs';
import { NoticesService } from './notices.service';
import { NotificationsController } from './notifications.controller';
import { Recipients } from './recipients';
import { Situations } from './situations';
import { UrgentMailJobs } from './urgent-mail.jobs';

@Module({
  imports: [MailModule, AccountsModule, ShopsModule, AccessModule],
  controllers: [NotificationsController],
  providers: [
    DeliveryService,
    InboxService,
    LiveService,
    NoticesJobs,
    NoticesService,
    Recipients,
    Situations,
    UrgentMailJobs,
  ],
  exports: [NoticesService],
})
export class NotificationsModule {}
