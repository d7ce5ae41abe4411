import { Controller } from '@nestjs/common';
import {
  ApprovalInput,
  CategoryInput,
  CategoryQuery,
  DayInput,
  listingApi,
  PostalAddress,
  SpecialDayInput,
} from '@shopbell/shared/api/listing';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Input, Serves } from '../../common/http/route';
import { ListingSyncJobs } from '../sync/listing-sync.jobs';
import { ApprovalsService } from './approvals.service';
import { DescriptionWriter } from './description-writer';
import { ListingService } from './listing.service';
import { LookupsService } from './lookups.service';

@Controller()
export class ListingController {
  constructor(
    private readonly listing: ListingService,
    private readonly sync: ListingSyncJobs,
    private readonly approvals: ApprovalsService,
    private readonly lookups: LookupsService,
    private readonly descriptions: DescriptionWriter,
  ) {}

  @Serves(listingApi.read, Access.shop('manage'))
  read(@CalledBy() { shopId }: ShopCaller) {
    return this.listing.read(shopId);
  }

  @Serves(listingApi.refresh, Access.shop('shopInfo.menu'))
  refresh(@CalledBy() { shopId }: ShopCaller) {
    return this.sync.refresh(shopId);
  }

  @Serves(listingApi.approve, Access.shop('manage'))
  async approve(@CalledBy() caller: ShopCaller, @Input() input: ApprovalInput) {
    await this.approvals.approve(caller, input);
    return this.read(caller);
  }

  @Serves(listingApi.readAddress, Access.shop('manage'))
  readAddress(@CalledBy() { shopId }: ShopCaller) {
    return this.lookups.address(shopId);
  }

  @Serves(listingApi.approveAddress, Access.shop('manage'))
  async approveAddress(@CalledBy() caller: ShopCaller, @Input() address: PostalAddress) {
    await this.approvals.approveAddress(caller, address);
    return this.read(caller);
  }

  @Serves(listingApi.findCategories, Access.shop('manage'))
  async findCategories(@CalledBy() caller: ShopCaller, @Input() { search }: CategoryQuery) {
    return { items: await this.lookups.categories(caller, search) };
  }

  @Serves(listingApi.approveCategory, Access.shop('manage'))
  async approveCategory(@CalledBy() caller: ShopCaller, @Input() { categoryId }: CategoryInput) {
    await this.approvals.approveCategory(caller, categoryId);
    return this.read(caller);
  }

  @Serves(listingApi.suggestDescription, Access.shop('manage'), { rate: 'ai' })
  async suggestDescription(@CalledBy() { shopId, language }: ShopCaller) {
    return { text: await this.descriptions.suggest(shopId, language) };
  }

  @Serves(listingApi.setSpecialDay, Access.shop('manage'))
  async setSpecialDay(@CalledBy() caller: ShopCaller, @Input() input: SpecialDayInput) {
    await this.approvals.setSpecialDay(caller, input);
    return this.read(caller);
  }

  @Serves(listingApi.clearSpecialDay, Access.shop('manage'))
  async clearSpecialDay(@CalledBy() caller: ShopCaller, @Input() { date }: DayInput) {
    await this.approvals.clearSpecialDay(caller, date);
    return this.read(caller);
  }
}
