import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { In } from 'typeorm';
import { commonErrors } from '@shopbell/shared/api/errors';
import { mediaErrors, type StoredImage } from '@shopbell/shared/api/media';
import { DAY } from '@shopbell/shared/durations';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Settings } from '../common/config/settings';
import { Database } from '../common/database/database';
import { Sweep } from '../common/jobs/declarations';
import type { EncodedImage } from './encode';
import { ImageUseEntity } from './entities/image-use.entity';
import { ImageEntity } from './entities/image.entity';

type ImageOwner = { shopId: string } | { agencyId: string };

const UNUSED_LIFETIME = 7 * DAY;

@Injectable()
export class ImageStore {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async add(owner: ImageOwner, image: EncodedImage): Promise<StoredImage> {
    const id = randomUUID();
    await this.images.insert({ id, ...owner, ...image, createdAt: this.clock.now() });
    return { id, url: this.urlOf(id) };
  }

  urlOf(imageId: string): string {
    return `${this.settings.PUBLIC_URL}/images/${imageId}`;
  }

  async read(id: string): Promise<EncodedImage> {
    if (!isUUID(id)) throw new AppError(commonErrors.not_found);
    return this.images.findOneByOrFail({ id });
  }

  /** Records that something now shows exactly these images. Anyone else's is refused. */
  async keepFor(shownBy: string, owner: ImageOwner, imageIds: string[]): Promise<void> {
    const ids = [...new Set(imageIds)];
    await this.database.exclusively(`images of ${shownBy}`, async () => {
      if ((await this.images.countBy({ ...owner, id: In(ids) })) < ids.length)
        throw new AppError(mediaErrors.image_gone);
      const uses = this.database.repository(ImageUseEntity);
      await uses.delete({ shownBy });
      await uses.insert(ids.map(imageId => ({ shownBy, imageId })));
    });
  }

  @Sweep('drop-unused-images', '23 4 * * *')
  async dropUnused(): Promise<void> {
    await this.database.execute(
      `DELETE FROM images WHERE "createdAt" < $1 AND NOT EXISTS (SELECT FROM image_uses WHERE "imageId" = images.id)`,
      [this.clock.before(UNUSED_LIFETIME)],
    );
  }

  private get images() {
    return this.database.repository(ImageEntity);
  }
}
