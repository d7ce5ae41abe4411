import { Column, Entity, PrimaryColumn } from 'typeorm';

/** It outlasts the setting, so turning auto-creation off and on earns no second post in a week. */
@Entity('weekly_post_turns')
export class WeeklyPostTurnEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('timestamptz') dueAt!: Date;
}
