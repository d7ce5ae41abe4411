import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { AnswerValue } from '@shopbell/shared/api/surveys';

@Entity('survey_answers')
export class SurveyAnswerEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') surveyId!: string;
  /** Counted up by the database, so that answers given in one instant keep their order. */
  @Column({ type: 'bigint', insert: false, update: false }) position!: number;
  /** By question id. An option is stored as its text, which outlives any edit. */
  @Column('jsonb') answers!: Record<string, AnswerValue>;
  /** Unique, so that a form sent twice counts once. */
  @Column('text', { nullable: true }) formFingerprint!: string | null;
  @Column('timestamptz') createdAt!: Date;
}
