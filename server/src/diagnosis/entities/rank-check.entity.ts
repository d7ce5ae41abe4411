import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('rank_checks')
export class RankCheckEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') keywordId!: string;
  /** Null where the search did not find the shop. */
  @Column('smallint', { nullable: true }) rank!: number | null;
  @Column('timestamptz') createdAt!: Date;
}
