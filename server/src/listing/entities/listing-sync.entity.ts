import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('listing_syncs')
export class ListingSyncEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
  /** Rises with each of our writes, which tells a slower read that it is out of date. */
  @Column('integer', { default: 0 }) edits!: number;
  /** Someone is between reading Google and writing to it. In real time, as it is a timeout. */
  @Column('timestamptz', { nullable: true }) editingUntil!: Date | null;
}
