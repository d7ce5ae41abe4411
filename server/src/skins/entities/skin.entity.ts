import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SkinColors } from '@shopbell/shared/skins/colors';

/** An agency without a row inherits. */
@Entity('skins')
export class SkinEntity {
  @PrimaryColumn('uuid') ownerAgencyId!: string;
  @Column('jsonb') colors!: SkinColors;
  @Column('uuid', { nullable: true }) logoId!: string | null;
  @Column('text') subtitle!: string;
  @Column('text', { array: true }) notices!: string[];
  @Column('text', { array: true }) links!: string[];
  @Column('uuid', { array: true }) bannerIds!: string[];
}
