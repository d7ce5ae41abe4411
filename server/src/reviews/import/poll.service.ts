import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import type { LocationAccess } from '../../integrations/google/google-access';
import { ReviewImportEntity } from '../entities/review-import.entity';
import { FullImportService } from './full-import.service';
import { ImportHealthService } from './import-health.service';
import { ReviewReader, type ComparedPage } from './review-reader';

function hidesChanges(page: ComparedPage, previousTotal: number): boolean {
  const last = page.reviews.at(-1);
  const newsRunsOn =
    page.nextPageToken !== null && [...page.added, ...page.changed].some(review => review === last);
  return newsRunsOn || page.total !== previousTotal + page.added.length;
}

@Injectable()
export class PollService {
  constructor(
    private readonly database: Database,
    private readonly reader: ReviewReader,
    private readonly fullImport: FullImportService,
    private readonly health: ImportHealthService,
  ) {}

  /** Reads the page of latest changes, and leaves what lies beyond it to a full import. */
  async poll(access: LocationAccess, shopId: string): Promise<void> {
    const page = await this.reader.comparePage(access, shopId);
    const progress = await this.database.repository(ReviewImportEntity).findOneBy({ shopId });
    // Asked for first: once the page is stored, nothing shows any more that it is needed.
    if (progress?.firstEndedAt && hidesChanges(page, progress.total ?? 0))
      await this.fullImport.request(shopId);
    await this.reader.storePage(access, page);
    await this.health.noteSuccess(shopId, page.total);
  }
}
