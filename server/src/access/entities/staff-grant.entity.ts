import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Permission } from '@shopbell/shared/api/shops';

@Entity('staff_grants')
export class StaffGrantEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') shopId!: string;
  @Column('text', { array: true }) permissions!: Permission[];
}
