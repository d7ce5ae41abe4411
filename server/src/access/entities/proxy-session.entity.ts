import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** An agency user acting as one shop. It ends with the session that started it. */
@Entity('proxy_sessions')
export class ProxySessionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') sessionId!: string;
  @Column('uuid') shopId!: string;
  @Column('timestamptz') lastUsedAt!: Date;
}
