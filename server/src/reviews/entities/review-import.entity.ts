import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How far a shop's reviews have been read from Google. */
@Entity('review_imports')
export class ReviewImportEntity {
  @PrimaryColumn('uuid') shopId!: string;
  /** How many reviews Google last said there were. */
  @Column('integer', { nullable: true }) total!: number | null;
  /** When its last turn came, whatever the result. */
  @Column('timestamptz') polledAt!: Date;
  @Column('timestamptz') succeededAt!: Date;
  @Column('timestamptz', { nullable: true }) firstEndedAt!: Date | null;
  /** Ratings have changed, and word of it waits for the end of a full import. */
  @Column('boolean', { default: true }) ratingsUnannounced!: boolean;

  @Column('timestamptz') fullDueAt!: Date;
  /** A full import lists every page, then asks for each review that the pages left out. */
  @Column('text', { default: 'idle' }) phase!: 'idle' | 'listing' | 'confirming';
  @Column('bigint', { default: 0 }) firstReading!: number;
  @Column('text', { nullable: true }) pageToken!: string | null;
  /** At the full import that is under way. */
  @Column('integer', { default: 0 }) attempts!: number;
  /** How often in it a page or a review has failed while the location itself answered. */
  @Column('integer', { default: 0 }) partFailures!: number;
  @Column('timestamptz', { nullable: true }) resumeAt!: Date | null;
}
