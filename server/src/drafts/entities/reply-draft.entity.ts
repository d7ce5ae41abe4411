import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { TextLanguage } from '@shopbell/shared/languages';

@Entity('reply_drafts')
export class ReplyDraftEntity {
  @PrimaryColumn('uuid') reviewId!: string;
  @Column('text') lang!: TextLanguage;
  @Column('text') text!: string;
  @Column('integer') version!: number;
  /** The version of the review that it answers. */
  @Column('integer', { default: 1 }) reviewVersion!: number;
  /** It holds a person's words or wishes, so nothing automatic may replace it. */
  @Column('boolean') edited!: boolean;
  @Column('boolean', { default: false }) repetitive!: boolean;
  @Column('text', { nullable: true }) writtenIn!: TextLanguage | null;
  @Column('text', { nullable: true }) translation!: string | null;
  @Column('text', { nullable: true }) translationLang!: TextLanguage | null;
  @Column('text', { nullable: true }) translatedFrom!: string | null;
  @Column('timestamptz') updatedAt!: Date;
}
