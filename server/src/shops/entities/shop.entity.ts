import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Industry, KeywordLevel, LinkState } from '@shopbell/shared/api/shops';
import type { TextLanguage } from '@shopbell/shared/languages';

@Entity('shops')
export class ShopEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') industry!: Industry;
  /** Null for a shop that an agency made, until its owner accepts the invitation. */
  @Column('uuid', { nullable: true }) ownerId!: string | null;
  @Column('uuid', { nullable: true }) agencyId!: string | null;
  @Column('text') language!: TextLanguage;
  @Column('text') timeZone!: string;
  @Column('text') currency!: string;
  @Column('text', { default: 'medium' }) keywordLevel!: KeywordLevel;
  /** 43 is a goal of 4.3. */
  @Column('smallint', { nullable: true }) ratingGoalTenths!: number | null;
  @Column('text', { default: 'unlinked' }) linkState!: LinkState;
  /** Stays after unlinking: a shop relinks only to its own location. */
  @Column('text', { nullable: true }) gbpLocationId!: string | null;
  @Column('text', { nullable: true }) reviewsUrl!: string | null;
  @Column('timestamptz', { nullable: true }) firstLinkedAt!: Date | null;
  @Column('boolean', { default: false }) setupComplete!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
