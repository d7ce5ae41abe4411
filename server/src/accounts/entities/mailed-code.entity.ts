import { Column, Entity, PrimaryColumn } from 'typeorm';

export type CodePurpose = 'confirm' | 'reset';

@Entity('mailed_codes')
export class MailedCodeEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') purpose!: CodePurpose;
  @Column('text') codeHash!: string;
  @Column('integer') guesses!: number;
  @Column('timestamptz') expiresAt!: Date;
}
