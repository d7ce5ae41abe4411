import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import type { Grade, Target, TodoState } from '@shopbell/shared/api/todos';

@Entity('todos')
export class TodoEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') title!: string;
  @Column('text', { default: '' }) detail!: string;
  @Column('smallint', { default: 2 }) effect!: Grade;
  @Column('smallint', { default: 2 }) effort!: Grade;
  @Column('text', { default: 'open' }) state!: TodoState;
  @Column('text', { nullable: true }) target!: Target | null;
  /** Follows the diagnosis until the to-do is both done and fixed. */
  @Column('jsonb', { nullable: true }) finding!: Finding | null;
  @Column('integer', { nullable: true }) figureBefore!: number | null;
  @Column('timestamptz') createdAt!: Date;
}
