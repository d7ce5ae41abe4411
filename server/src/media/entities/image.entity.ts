import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('images')
export class ImageEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) shopId!: string | null;
  @Column('uuid', { nullable: true }) agencyId!: string | null;
  @Column('text') contentType!: string;
  @Column('bytea') bytes!: Buffer;
  @Column('timestamptz') createdAt!: Date;
}
