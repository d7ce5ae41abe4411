import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import type { Figures } from './notification.entity';

/** News of a shop that nobody has been told yet. Delivery turns it into notifications. */
@Entity('notices')
export class NoticeEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') kind!: NotificationKind;
  /** The review or post that it is about. */
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  @Column('jsonb', { default: {} }) figures!: Figures;
  @Column('timestamptz') dueAt!: Date;
}
