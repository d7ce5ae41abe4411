import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { HoldReason } from '@shopbell/shared/api/autopilot';

/** A review that autopilot has taken up. With neither `hold` nor `dueAt`, it is finished with. */
@Entity('autopilot_cases')
export class AutopilotCaseEntity {
  @PrimaryColumn('uuid') reviewId!: string;
  @Column('uuid') shopId!: string;
  @Column('boolean') isBackfill!: boolean;
  @Column('text', { nullable: true }) hold!: HoldReason | null;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
  @Column('timestamptz') openedAt!: Date;
}
