import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Voice } from '@shopbell/shared/api/voice';

@Entity('voices')
export class VoiceEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('text') tone!: Voice['tone'];
  @Column('text') length!: Voice['length'];
  @Column('text') signature!: string;
  @Column('boolean') useReviewerName!: boolean;
  @Column('text', { array: true }) facts!: string[];
  @Column('text', { array: true }) avoidWords!: string[];
}
