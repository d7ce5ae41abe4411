import { Column, Entity, PrimaryColumn } from 'typeorm';

export type Measure = 'rank' | 'mentions';

/** When a keyword is next measured. One without a row is due at once. */
@Entity('diagnosis_turns')
export class DiagnosisTurnEntity {
  @PrimaryColumn('uuid') keywordId!: string;
  @PrimaryColumn('text') measure!: Measure;
  @Column('timestamptz') dueAt!: Date;
}
