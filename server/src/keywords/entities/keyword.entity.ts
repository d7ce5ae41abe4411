import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Spelling } from '@shopbell/shared/api/keywords';
import type { TextLanguage } from '@shopbell/shared/languages';

@Entity('keywords')
export class KeywordEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') text!: string;
  @Column('text') lang!: TextLanguage;
  @Column('jsonb', { default: [] }) spellings!: Spelling[];
  @Column('boolean', { default: true }) usedInReplies!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
