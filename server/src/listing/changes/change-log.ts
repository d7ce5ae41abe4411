import { Injectable } from '@nestjs/common';
import type { ListingField } from '@shopbell/shared/listing/values';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import type { ShopCaller } from '../../common/http/access';
import type { GoogleListing } from '../../integrations/google/google-listings';
import { partOf, textOf, type WireListing } from '../../integrations/google/listing-fields';
import { NoticesService } from '../../notifications/notices.service';
import { FieldChangeEntity } from '../entities/field-change.entity';

type Difference = Pick<FieldChangeEntity, 'field' | 'oldValue' | 'newValue' | 'undo'>;

const differenceOf = (field: ListingField, from: WireListing, to: WireListing): Difference => ({
  field,
  oldValue: textOf(from, field),
  newValue: textOf(to, field),
  undo: partOf(from, field),
});

const isAmong = (all: Difference[], { field, oldValue, newValue }: Difference) =>
  all.some(one => one.field === field && one.oldValue === oldValue && one.newValue === newValue);

/** What became of an alert that Google no longer shows, now that the field has this value. */
function outcomeOf({ oldValue, newValue }: Difference, value: string) {
  if (value === oldValue) return { state: 'reverted' } as const;
  return value === newValue ? ({ state: 'accepted' } as const) : { outdated: true };
}

@Injectable()
export class ChangeLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notices: NoticesService,
  ) {}

  /** Google's changes that wait for a decision: one for a field at most. */
  alertsOf(shopId: string): Promise<FieldChangeEntity[]> {
    return this.rows().findBy({ shopId, state: 'pending', outdated: false });
  }

  /** Closes the alerts that no longer hold, and raises one for each new change by Google. */
  async follow(shopId: string, { current, googleEdits }: GoogleListing): Promise<void> {
    const alerts = await this.alertsOf(shopId);
    const found = googleEdits
      .map(({ field, undo }) => differenceOf(field, undo, current))
      .filter(({ oldValue, newValue }) => oldValue !== newValue);

    for (const over of alerts.filter(alert => !isAmong(found, alert))) {
      await this.rows().update(over.id, outcomeOf(over, textOf(current, over.field)));
    }

    const notice = { shopId, kind: 'listing_changed' } as const;
    if (found.length === 0) return this.notices.cancel(notice);
    const fresh = found.filter(difference => !isAmong(alerts, difference));
    if (fresh.length === 0) return;
    const raised = {
      shopId,
      source: 'platform',
      state: 'pending',
      createdAt: this.clock.now(),
    } as const;
    await this.rows().insert(fresh.map(difference => ({ ...difference, ...raised })));
    await this.notices.raise(notice);
  }

  async recordEdit(
    { shopId, userId }: ShopCaller,
    field: ListingField,
    before: WireListing,
    after: WireListing,
  ): Promise<void> {
    await this.rows().insert({
      ...differenceOf(field, before, after),
      shopId,
      source: 'app',
      state: 'accepted',
      decidedBy: userId,
      createdAt: this.clock.now(),
    });
  }

  private rows() {
    return this.database.repository(FieldChangeEntity);
  }
}
