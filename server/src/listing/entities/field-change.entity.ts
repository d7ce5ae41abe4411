import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { FieldChange } from '@shopbell/shared/api/listing';
import type { ListingField } from '@shopbell/shared/listing/values';
import type { WireListing } from '../../integrations/google/listing-fields';

@Entity('field_changes')
export class FieldChangeEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column({ type: 'bigint', insert: false, update: false }) position!: number;
  @Column('text') field!: ListingField;
  @Column('text') oldValue!: string;
  @Column('text') newValue!: string;
  /** The old value in Google's own form, which holds more than its text does. */
  @Column('jsonb') undo!: WireListing;
  @Column('text') source!: FieldChange['source'];
  @Column('text') state!: FieldChange['state'];
  @Column('boolean', { default: false }) outdated!: boolean;
  /** Null if the matter was settled on Google. */
  @Column('uuid', { nullable: true }) decidedBy!: string | null;
  @Column('timestamptz') createdAt!: Date;
}
