import { Column, Entity, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import type { InviteKind } from '@shopbell/shared/api/invites';
import type { Permission } from '@shopbell/shared/api/shops';
import { AgencyEntity } from '../../accounts/entities/agency.entity';
import { ShopEntity } from '../../shops/entities/shop.entity';

/** A place offered to an address. No account is made or changed until it is accepted. */
@Entity('invites')
export class InviteEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') kind!: InviteKind;
  @Column('uuid', { nullable: true }) shopId!: string | null;
  @Column('uuid', { nullable: true }) agencyId!: string | null;
  @Column('text', { array: true, default: '{}' }) permissions!: Permission[];
  /** Null until a mail has gone out. Invitations that went in one mail share a code. */
  @Column('text', { nullable: true }) codeHash!: string | null;
  @Column('integer', { default: 0 }) guesses!: number;
  @Column('timestamptz') expiresAt!: Date;
  @Column('timestamptz') createdAt!: Date;

  @ManyToOne(() => ShopEntity) shop?: ShopEntity | null;
  @ManyToOne(() => AgencyEntity) agency?: AgencyEntity | null;
}
