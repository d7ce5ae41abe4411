import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { MenuEntry } from '../../integrations/google/menu-entries';

@Entity('menu_items')
export class MenuItemEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column({ type: 'bigint', insert: false, update: false }) position!: number;
  @Column('text') name!: string;
  @Column('integer') price!: number;
  @Column('text') currency!: string;
  @Column('text') description!: string;
  /** The item as Google last showed it. Google gives items no ids, so this is how it is found. */
  @Column('jsonb', { nullable: true }) onGoogle!: MenuEntry | null;
  /** Deleted here, and on Google until that is approved. */
  @Column('boolean', { default: false }) removed!: boolean;
}
