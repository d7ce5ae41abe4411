import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The last rating goal that a shop reached. */
@Entity('reached_goals')
export class ReachedGoalEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('smallint') tenths!: number;
  @Column('timestamptz') reachedAt!: Date;
  /** The users who have seen it celebrated. */
  @Column('uuid', { array: true }) celebratedBy!: string[];
}
