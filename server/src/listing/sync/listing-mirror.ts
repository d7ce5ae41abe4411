import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import { Jobs } from '../../common/jobs/jobs';
import { menuKindOf, type GoogleListing } from '../../integrations/google/google-listings';
import { readValues } from '../../integrations/google/listing-fields';
import { ChangeLog } from '../changes/change-log';
import { ListingEntity } from '../entities/listing.entity';
import { listingFirstRead } from '../listing.events';
import { ListingTurns } from './listing-turns';
import { placeOf } from './place';

@Injectable()
export class ListingMirror {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly turns: ListingTurns,
    private readonly changes: ChangeLog,
  ) {}

  store(shopId: string, listing: GoogleListing): Promise<void> {
    const { current, inReview } = listing;
    const row = {
      shopId,
      values: readValues(current),
      inReview,
      place: placeOf(current),
      menuKind: menuKindOf(current),
    };
    return this.turns.whileLocked(shopId, async () => {
      const listings = this.database.repository(ListingEntity);
      if (!(await listings.existsBy({ shopId })))
        await this.jobs.publish(listingFirstRead, { shopId });
      await listings.upsert(row, ['shopId']);
      await this.changes.follow(shopId, listing);
    });
  }
}
