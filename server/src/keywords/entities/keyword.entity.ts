import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Spelling } from '@shopbell/shared/api/keywords';
import type { TextLanguage } from '@shopbell/shared/languages';

@Entity('keywords')
export class KeywordEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  /** Counted up by the database, so that keywords added in one instant keep their order. */
  @Column({ type: 'bigint', insert: false, update: false }) position!: number;
  @Column('text') text!: string;
  @Column('text') lang!: TextLanguage;
  @Column('jsonb', { default: [] }) spellings!: Spelling[];
  /** When to ask the model for the missing spellings. Null once it has answered. */
  @Column('timestamptz', { nullable: true }) spellingsDueAt!: Date | null;
  @Column('boolean', { default: true }) usedInReplies!: boolean;
  @Column('smallint', { nullable: true }) rank!: number | null;
  @Column('timestamptz', { nullable: true }) rankCheckedAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
