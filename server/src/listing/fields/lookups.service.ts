import { Injectable } from '@nestjs/common';
import type { Category, PostalAddress } from '@shopbell/shared/api/listing';
import type { ShopCaller } from '../../common/http/access';
import { GoogleListings } from '../../integrations/google/google-listings';
import { addressPartsOf } from '../../integrations/google/listing-fields';
import { LinkAccessService } from '../../link/link-access.service';
import { withStorefront } from '../refusals';
import { ListingService } from './listing.service';

/** What a form asks Google while it is open. None of it is stored. */
@Injectable()
export class LookupsService {
  constructor(
    private readonly links: LinkAccessService,
    private readonly google: GoogleListings,
    private readonly listing: ListingService,
  ) {}

  async address(shopId: string): Promise<PostalAddress> {
    const { current } = await this.google.read(await this.links.forPerson(shopId));
    return addressPartsOf(withStorefront(current));
  }

  async categories({ shopId, language }: ShopCaller, search: string): Promise<Category[]> {
    const { regionCode } = (await this.listing.stored(shopId)).place;
    const access = await this.links.forPerson(shopId);
    return this.google.findCategories(access, search, { regionCode, languageCode: language });
  }
}
