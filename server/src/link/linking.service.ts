import { Injectable } from '@nestjs/common';
import { Any, Not } from 'typeorm';
import {
  linkErrors,
  type GoogleLocation,
  type LocationChoiceInput,
  type LocationSearchInput,
} from '@shopbell/shared/api/link';
import { matchesSearch } from '@shopbell/shared/search';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import type { ManagedLocation } from '../integrations/google/google-locations';
import { ShopEntity } from '../shops/entities/shop.entity';
import { ShopsService } from '../shops/shops.service';
import { LinkEntity } from './entities/link.entity';
import { linkTakenOver, shopLinked } from './link.events';
import { LinkTicketsService, type Linker } from './link-tickets.service';
import { LINKS_LOCK, UnlinkingService } from './unlinking.service';

@Injectable()
export class LinkingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly shops: ShopsService,
    private readonly tickets: LinkTicketsService,
    private readonly unlinking: UnlinkingService,
  ) {}

  async choices(
    linker: Linker,
    { ticket, search = '' }: LocationSearchInput,
  ): Promise<GoogleLocation[]> {
    const { locations } = await this.tickets.offer(linker, ticket);
    const shop = await this.shops.get(linker.shopId);
    const matches = locations.filter(
      location => suits(shop, location) && matchesSearch(location.title + location.address, search),
    );
    const holders = await this.otherHolders(shop, matches);
    const held = new Set(holders.map(holder => holder.gbpLocationId));
    return matches.map(({ locationId: id, title, address, verified }) => ({
      id,
      title,
      address,
      verified,
      linkedElsewhere: held.has(id),
    }));
  }

  async complete(linker: Linker, { ticket, locationId }: LocationChoiceInput): Promise<void> {
    const { locations, sealedTokens } = await this.tickets.offer(linker, ticket);
    const location = locations.find(candidate => candidate.locationId === locationId);
    if (!location) throw AppError.onField('locationId', linkErrors.location_unknown);
    if (!location.verified) throw AppError.onField('locationId', linkErrors.location_unverified);

    const ended = await this.database.exclusively(LINKS_LOCK, async () => {
      await this.tickets.spend(linker, ticket);
      const shop = await this.shops.get(linker.shopId);
      if (!suits(shop, location)) throw new AppError(linkErrors.location_differs);
      const links = [await this.takeOver(shop, location), await this.unlinking.detach(shop.id)];
      await this.attach(shop, location, sealedTokens);
      return links.filter(link => link !== null);
    });
    await Promise.all(ended.map(link => this.unlinking.revokeIfUnused(link)));
  }

  /** Ends another shop's link to the location, if there is one, and gives that link. */
  private async takeOver(shop: ShopEntity, location: ManagedLocation): Promise<LinkEntity | null> {
    const [holder] = await this.otherHolders(shop, [location]);
    if (!holder) return null;
    if (!location.owned) throw new AppError(linkErrors.location_taken);
    await this.jobs.publish(linkTakenOver, { shopId: holder.id });
    return this.unlinking.detach(holder.id);
  }

  private async attach(
    shop: ShopEntity,
    location: ManagedLocation,
    sealedTokens: string,
  ): Promise<void> {
    await this.database
      .repository(LinkEntity)
      .insert({ ...location, shopId: shop.id, sealedTokens });
    await this.database.repository(ShopEntity).update(shop.id, {
      linkState: 'linked',
      gbpLocationId: location.locationId,
      reviewsUrl: location.reviewsUrl,
      firstLinkedAt: shop.firstLinkedAt ?? this.clock.now(),
    });
    await this.jobs.publish(shopLinked, { shopId: shop.id });
  }

  private otherHolders(shop: ShopEntity, locations: ManagedLocation[]): Promise<ShopEntity[]> {
    return this.database.repository(ShopEntity).findBy({
      id: Not(shop.id),
      gbpLocationId: Any(locations.map(({ locationId }) => locationId)),
      linkState: Not('unlinked'),
    });
  }
}

/** A shop that has ever been linked holds that location's reviews, and can take no other. */
const suits = ({ gbpLocationId }: ShopEntity, { locationId }: ManagedLocation): boolean =>
  gbpLocationId === null || gbpLocationId === locationId;
