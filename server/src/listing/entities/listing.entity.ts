import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { MenuKind } from '@shopbell/shared/api/menu';
import type { ListingField, ListingValues } from '@shopbell/shared/listing/values';

export interface Place {
  locality: string;
  regionCode: string;
}

/** The listing as Google last showed it. */
@Entity('listings')
export class ListingEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('jsonb') values!: ListingValues;
  @Column('text', { array: true }) inReview!: ListingField[];
  @Column('jsonb') place!: Place;
  @Column('text') menuKind!: MenuKind;
  /** How many items the menu on Google has, those that the app cannot edit included. */
  @Column('integer', { default: 0 }) menuSize!: number;
}
