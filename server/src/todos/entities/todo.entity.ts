import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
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
  @Column('timestamptz') createdAt!: Date;
}
