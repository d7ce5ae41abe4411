import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A shop has no row until it first changes a setting. */
@Entity('autopilots')
export class AutopilotEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('boolean') enabled!: boolean;
  @Column('smallint') minStars!: number;
  @Column('boolean') backfill!: boolean;
  /** Under a proxy, the agency's user. */
  @Column('uuid', { nullable: true }) agreedByUserId!: string | null;
  /** Reviews written before it are left to backfill. */
  @Column('timestamptz', { nullable: true }) agreedAt!: Date | null;
  /** Set while `enabled` and `backfill` are both on. */
  @Column('timestamptz', { nullable: true }) backfillSince!: Date | null;
  @Column('boolean') postAuto!: boolean;
  @Column('boolean') postAutoApprove!: boolean;
  @Column('timestamptz', { nullable: true }) approveConfirmedAt!: Date | null;
}
