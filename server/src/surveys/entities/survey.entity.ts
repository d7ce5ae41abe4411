import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Question } from '@shopbell/shared/api/surveys';

@Entity('surveys')
export class SurveyEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') title!: string;
  @Column('jsonb') questions!: Question[];
  /** Questions that an edit took out after someone had answered them. */
  @Column('jsonb') retiredQuestions!: Question[];
  @Column('text') qrToken!: string;
  @Column('timestamptz') createdAt!: Date;
}
