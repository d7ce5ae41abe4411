import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Someone has been sent to Google's consent page and has not come back yet. */
@Entity('consent_requests')
export class ConsentRequestEntity {
  @PrimaryColumn('text') stateHash!: string;
  @Column('uuid') shopId!: string;
  @Column('uuid') userId!: string;
  @Column('text') codeVerifier!: string;
  @Column('timestamptz') expiresAt!: Date;
}
