import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Replier } from '@shopbell/shared/api/reviews';

/**
 * - `checking`: the review is being read again, and nothing has been written;
 * - `writing`: the call may have left, and its outcome is not known yet;
 * - `done`: Google accepted it, or held the same text already;
 * - `stopped`: it ended before the call;
 * - `failed`: the call had no effect;
 * - `unconfirmed`: Google could not be asked whether it had.
 */
export type WriteState = 'checking' | 'writing' | 'done' | 'stopped' | 'failed' | 'unconfirmed';

/** An attempt to change a reply at Google. While it is open, it is also that review's lock. */
@Entity('reply_writes')
export class ReplyWriteEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') reviewId!: string;
  @Column('text') action!: 'send' | 'edit' | 'delete';
  /** What Google should hold afterwards: null for a deletion. */
  @Column('text', { nullable: true }) text!: string | null;
  @Column('text') repliedBy!: Replier;
  /** Under a proxy, the agency's user. */
  @Column('uuid', { nullable: true }) repliedByUserId!: string | null;
  @Column('text') state!: WriteState;
  @Column('timestamptz') createdAt!: Date;
  /** By then its sender has ended or died, and its call can no longer arrive. */
  @Column('timestamptz') heldUntil!: Date;
}
