import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Localized } from '@shopbell/shared/languages';

/** An order for a picture. It is being drawn until it has an image or a failure. */
@Entity('illustrations')
export class IllustrationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') headline!: string;
  @Column('text') text!: string;
  @Column('uuid', { nullable: true }) imageId!: string | null;
  @Column('jsonb', { nullable: true }) failure!: Localized | null;
  @Column('timestamptz') createdAt!: Date;
}
