import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('agencies')
export class AgencyEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('uuid', { nullable: true }) parentId!: string | null;
  /** Nearest first. Stored so that an access check needs no recursion. */
  @Column('uuid', { array: true, default: '{}' }) ancestorIds!: string[];
  @Column('timestamptz') createdAt!: Date;
}
