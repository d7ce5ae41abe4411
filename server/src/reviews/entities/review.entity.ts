import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { SendFailure } from '@shopbell/shared/api/replies';
import type { FlagReason, Moderation, Replier, ReviewTopic } from '@shopbell/shared/api/reviews';
import type { TextLanguage } from '@shopbell/shared/languages';

export type Verdict = 'complaint' | 'clear' | 'unsure';

@Entity('reviews')
export class ReviewEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') externalId!: string;
  @Column('smallint') stars!: number;
  @Column('text') text!: string;
  @Column('text') lang!: TextLanguage;
  @Column('text') author!: string;
  @Column('integer', { default: 1 }) version!: number;
  /** Written before the shop was first linked. */
  @Column('boolean') isBacklog!: boolean;
  /** When the reviewer wrote it. */
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') arrivedAt!: Date;
  /** Google's content may be kept for 30 days from here. */
  @Column('timestamptz') fetchedAt!: Date;
  @Column('timestamptz', { nullable: true }) deletedAt!: Date | null;
  /** A reading of Google that began before this one is too old to change the row. */
  @Column('bigint', { default: 0 }) reading!: number;
  /** Set while the text is blanked, to tell its return from an edit. */
  @Column('text', { nullable: true }) blankedDigest!: string | null;

  /** Null until the model has judged this version. */
  @Column('text', { nullable: true }) verdict!: Verdict | null;
  @Column('boolean', { default: false }) isComplaint!: boolean;
  @Column('text', { nullable: true }) complaintReason!: string | null;
  @Column('text', { nullable: true }) flagReason!: FlagReason | null;
  @Column('text', { array: true, default: '{}' }) praised!: ReviewTopic[];
  @Column('text', { array: true, default: '{}' }) criticised!: ReviewTopic[];
  @Column('text', { nullable: true }) translation!: string | null;
  @Column('text', { nullable: true }) translationLang!: TextLanguage | null;

  /** The reply that Google holds, a rejected one included. */
  @Column('text', { nullable: true }) replyText!: string | null;
  @Column('timestamptz', { nullable: true }) repliedAt!: Date | null;
  @Column('text', { nullable: true }) repliedBy!: Replier | null;
  @Column('uuid', { nullable: true }) repliedByUserId!: string | null;
  @Column('text', { nullable: true }) replyModeration!: Moderation | null;
  @Column('text', { nullable: true }) replyViolation!: string | null;
  @Column('timestamptz', { nullable: true }) moderationCheckAt!: Date | null;
  @Column('text', { nullable: true }) sendFailure!: SendFailure | null;
  /** Google has held a reply to it, whoever wrote it and whatever became of it. */
  @Column('boolean', { default: false }) everAnswered!: boolean;
  /** Computed by the database: Google holds a reply that it has not rejected. */
  @Column({ type: 'boolean', insert: false, update: false }) answered!: boolean;
}
