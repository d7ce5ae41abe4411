import { Column, Entity, PrimaryColumn } from 'typeorm';

/** When a shop's posts were last read from Google and written there, and are to be read next. */
@Entity('post_syncs')
export class PostSyncEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
  @Column('timestamptz', { nullable: true }) syncedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) lastWriteAt!: Date | null;
  /** A list that was read while this changed is out of date. */
  @Column('uuid', { nullable: true }) lastWriteId!: string | null;
}
