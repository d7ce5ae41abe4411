import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A review that could not be prepared because the model was down. */
@Entity('preparation_retries')
export class PreparationRetryEntity {
  @PrimaryColumn('uuid') reviewId!: string;
  @Column('integer') failures!: number;
  @Column('timestamptz') retryAt!: Date;
}
