import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { PictureKind, PostProblem, PostState } from '@shopbell/shared/api/posts';

@Entity('posts')
export class PostEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') shopId!: string;
  @Column('text') text!: string;
  @Column('uuid', { nullable: true }) imageId!: string | null;
  @Column('text', { default: 'photo' }) imageKind!: PictureKind;
  @Column('text') state!: PostState;
  @Column('text', { nullable: true }) error!: PostProblem | null;
  @Column('boolean', { default: false }) automatic!: boolean;
  @Column('timestamptz') createdAt!: Date;

  @Column('timestamptz', { nullable: true }) scheduledAt!: Date | null;
  /** No attempt starts earlier: a retry is waiting, or the last call may still arrive. */
  @Column('timestamptz', { nullable: true }) notBefore!: Date | null;
  @Column('integer', { default: 0 }) attempts!: number;
  /** Stored before Google is asked to create the post, and kept until the post is seen there. */
  @Column('text', { nullable: true }) sentText!: string | null;

  /** On a post that is neither published nor external, it names a copy that Google rejected. */
  @Column('text', { nullable: true }) externalId!: string | null;
  @Column('text', { nullable: true }) externalUrl!: string | null;
  @Column('text', { nullable: true }) externalImageUrl!: string | null;
  @Column('timestamptz', { nullable: true }) publishedAt!: Date | null;
}
