import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Relinking makes a new row, so that a late failure of the old tokens cannot touch it. */
@Entity('links')
export class LinkEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') googleUserId!: string;
  @Column('text') accountId!: string;
  @Column('text') locationId!: string;
  @Column('text', { nullable: true }) placeId!: string | null;
  /** Where a customer writes a review. */
  @Column('text', { nullable: true }) newReviewUri!: string | null;
  @Column('text') sealedTokens!: string;
  /** Since when refreshes have failed in a way that may pass. */
  @Column('timestamptz', { nullable: true }) failingSince!: Date | null;
  /** The tokens are dead, and only relinking helps. */
  @Column('boolean', { default: false }) refused!: boolean;
  /** The tokens work, but Google keeps their user out of the location. */
  @Column('boolean', { default: false }) denied!: boolean;
}
