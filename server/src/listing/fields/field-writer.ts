import { Injectable } from '@nestjs/common';
import type { ListingField } from '@shopbell/shared/listing/values';
import { GoogleListings, type GoogleListing } from '../../integrations/google/google-listings';
import type { WireListing } from '../../integrations/google/listing-fields';
import { LinkAccessService } from '../../link/link-access.service';
import { explainRefusal } from '../refusals';
import { ListingMirror } from '../sync/listing-mirror';
import { ListingTurns } from '../sync/listing-turns';

interface FieldWrite {
  patch: WireListing;
  /** Runs in the transaction that stores the listing as the write left it. */
  record(written: WireListing): Promise<void>;
}

/** Decides from what Google has at this moment. Null writes nothing. */
type Plan = (listing: GoogleListing) => FieldWrite | null | Promise<FieldWrite | null>;

/** The one way in which a field reaches Google: read it, decide, then write that field alone. */
@Injectable()
export class FieldWriter {
  constructor(
    private readonly links: LinkAccessService,
    private readonly google: GoogleListings,
    private readonly turns: ListingTurns,
    private readonly mirror: ListingMirror,
  ) {}

  write(shopId: string, field: ListingField, plan: Plan): Promise<void> {
    return this.turns.asOnlyEditor(shopId, async () => {
      const access = await this.links.forPerson(shopId);
      const before = await this.google.read(access);
      await this.mirror.store(shopId, before);

      const planned = await plan(before);
      if (!planned) return;
      const after = await this.google
        .write(access, before, field, planned.patch)
        .catch(explainRefusal(field));
      await this.turns.storeEdit(shopId, async () => {
        await planned.record(after.current);
        await this.mirror.store(shopId, after);
      });
    });
  }
}
