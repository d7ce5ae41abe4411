import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { NextAction } from '@shopbell/shared/api/consultation';
import type { ShopNeed } from '../../common/http/access';

@Entity('chat_turns')
export class ChatTurnEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('uuid') userId!: string;
  /** What the asker held at the time. The answer may quote anything that these let them see. */
  @Column('text', { array: true }) rights!: ShopNeed[];
  @Column('text') question!: string;
  @Column('text') text!: string;
  @Column('text', { array: true, default: '{}' }) unbackedFigures!: string[];
  @Column('jsonb') actions!: NextAction[];
  @Column('timestamptz') createdAt!: Date;
}
