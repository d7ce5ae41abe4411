import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A shop's one turn at having keywords registered for it. */
@Entity('starter_keywords')
export class StarterKeywordsEntity {
  @PrimaryColumn('uuid') shopId!: string;
  /** Null once the turn is over. */
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
