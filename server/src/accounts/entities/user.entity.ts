import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Role } from '@shopbell/shared/api/accounts';
import type { DisplayLanguage } from '@shopbell/shared/languages';

@Entity('users')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') passwordHash!: string;
  @Column('text') role!: Role;
  @Column('uuid', { nullable: true }) agencyId!: string | null;
  @Column('text') language!: DisplayLanguage;
  @Column('timestamptz', { nullable: true }) confirmedAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
