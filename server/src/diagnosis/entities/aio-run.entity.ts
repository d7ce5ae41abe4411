import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { MentionCount } from '@shopbell/shared/api/diagnosis';

/** A run outlives its keyword, so that removing one gives back no quota and no free run. */
@Entity('aio_runs')
export class AioRunEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('uuid', { nullable: true }) keywordId!: string | null;
  /** The keyword's folded text, by which it is known again however it is typed. */
  @Column('text') keywordKey!: string;
  @Column('text', { default: 'running' }) state!: 'running' | 'done' | 'failed';
  @Column('boolean') countsQuota!: boolean;
  @Column('jsonb', { default: [] }) counts!: MentionCount[];
  @Column('timestamptz') createdAt!: Date;
}
