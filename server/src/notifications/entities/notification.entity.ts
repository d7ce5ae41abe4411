import { Column, Entity, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import type { NotificationKind } from '@shopbell/shared/api/notifications';
import { ShopEntity } from '../../shops/entities/shop.entity';

/** All that the wording needs. Google's terms keep a review's text and author out of it. */
export interface Figures {
  stars?: number;
  reviews?: number;
  complaints?: number;
}

/** What one person was told. */
@Entity('notifications')
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('uuid') shopId!: string;
  @ManyToOne(() => ShopEntity) shop!: ShopEntity;
  /** The person heard it only because they were acting as the shop. */
  @Column('boolean') proxied!: boolean;
  @Column('text') kind!: NotificationKind;
  /** The post, or the reviews, that it is about. */
  @Column('uuid', { array: true }) subjectIds!: string[];
  @Column('jsonb') figures!: Figures;
  @Column('timestamptz') createdAt!: Date;
  @Column('boolean', { default: false }) seen!: boolean;
  /** The ids of the devices that have shown it. */
  @Column('text', { array: true, default: '{}' }) collectedBy!: string[];
  /** Set while an urgent one is neither seen nor mailed. */
  @Column('timestamptz', { nullable: true }) mailDueAt!: Date | null;
}

/** A notification before it has a recipient. */
export type Message = Pick<NotificationEntity, 'kind' | 'subjectIds' | 'figures'>;
