import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { AgencyEntity } from '../../accounts/entities/agency.entity';

/** A new login address that an agency has asked for, until the account's holder answers. */
@Entity('address_changes')
export class AddressChangeEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('uuid') agencyId!: string;
  @Column('text') email!: string;
  @Column('text') codeHash!: string;
  @Column('integer') guesses!: number;
  @Column('timestamptz') expiresAt!: Date;

  @ManyToOne(() => AgencyEntity) agency!: AgencyEntity;
}
