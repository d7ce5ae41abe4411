import { Entity, PrimaryColumn } from 'typeorm';

/** Keeps an image from being swept away. */
@Entity('image_uses')
export class ImageUseEntity {
  /** The id of what shows it, such as a post. */
  @PrimaryColumn('uuid') shownBy!: string;
  @PrimaryColumn('uuid') imageId!: string;
}
