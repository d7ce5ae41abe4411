import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('metric_syncs')
export class MetricSyncEntity {
  @PrimaryColumn('uuid') shopId!: string;
  /** Rises when an attempt ends, which tells those who wait for it in any process. */
  @Column('integer') attempts!: number;
  @Column('boolean') failed!: boolean;
  /** Since the last success. */
  @Column('integer', { default: 0 }) failures!: number;
  /** After failures, opening a screen asks Google nothing until then. */
  @Column('timestamptz', { nullable: true }) restsUntil!: Date | null;
  /** The last success. */
  @Column('timestamptz', { nullable: true }) syncedAt!: Date | null;
  @Column('timestamptz') dueAt!: Date;
}
