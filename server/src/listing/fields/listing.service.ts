import { Injectable } from '@nestjs/common';
import { googleErrors } from '@shopbell/shared/api/link';
import {
  editableFields,
  type EditableField,
  type FieldCheck,
  type Listing,
} from '@shopbell/shared/api/listing';
import { isShortDescription, type ListingField } from '@shopbell/shared/listing/values';
import { AppError } from '../../common/app-error';
import { listingFields } from '../../integrations/google/listing-fields';
import { ChangeLog } from '../changes/change-log';
import { ListingFacts, type StoredListing } from '../listing-facts';
import { ListingSyncJobs } from '../sync/listing-sync.jobs';

@Injectable()
export class ListingService {
  constructor(
    private readonly facts: ListingFacts,
    private readonly sync: ListingSyncJobs,
    private readonly changes: ChangeLog,
  ) {}

  async read(shopId: string): Promise<Listing> {
    const listing = await this.stored(shopId);
    const changed = (await this.changes.alertsOf(shopId)).map(({ field }) => field);
    const checks = editableFields.map(field => [field, checkField(listing, field, changed)]);
    const values = listingFields.map(field => [field, listing[field]]);
    return {
      values: Object.fromEntries(values) as Listing['values'],
      checks: Object.fromEntries(checks) as Listing['checks'],
      alerts: changed.length,
      today: await this.facts.today(shopId),
    };
  }

  async stored(shopId: string): Promise<StoredListing> {
    return (await this.facts.of(shopId)) ?? this.readFirst(shopId);
  }

  private async readFirst(shopId: string): Promise<StoredListing> {
    await this.sync.refresh(shopId);
    const listing = await this.facts.of(shopId);
    if (!listing) throw new AppError(googleErrors.google_unavailable);
    return listing;
  }
}

function checkField(
  listing: StoredListing,
  field: EditableField,
  changed: ListingField[],
): FieldCheck {
  if (changed.includes(field)) return 'changed';
  if (listing.inReview.includes(field)) return 'inReview';
  if (listing[field].length === 0) return 'missing';
  return field === 'description' && isShortDescription(listing.description) ? 'short' : 'fixed';
}
