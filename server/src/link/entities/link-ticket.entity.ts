import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { ManagedLocation } from '../../integrations/google/google-locations';

/** Consent that has been given, and waits for its user to pick a location. */
@Entity('link_tickets')
export class LinkTicketEntity {
  @PrimaryColumn('text') ticketHash!: string;
  @Column('uuid') shopId!: string;
  @Column('uuid') userId!: string;
  @Column('text') sealedTokens!: string;
  /** Null until they have been fetched. */
  @Column('jsonb', { nullable: true }) locations!: ManagedLocation[] | null;
  @Column('timestamptz') expiresAt!: Date;
}
