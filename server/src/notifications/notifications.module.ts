import { Module } from '@nestjs/common';
import { NoticesService } from './notices.service';

@Module({ providers: [NoticesService], exports: [NoticesService] })
export class NotificationsModule {}
