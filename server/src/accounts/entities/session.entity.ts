import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') deviceId!: string;
  @Column('text') deviceName!: string;
  @Column('text') refreshHash!: string;
  /** Lets a refresh whose answer was lost be repeated, once. */
  @Column('text', { nullable: true }) previousRefreshHash!: string | null;
  @Column('timestamptz') refreshedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
}
