import { Controller, Param } from '@nestjs/common';
import { AddressInput } from '@shopbell/shared/api/accounts';
import { clientShopsApi, DirectoryQuery, NewClientShopInput } from '@shopbell/shared/api/agencies';
import { ShopChangesInput } from '@shopbell/shared/api/shops';
import { Access, type AgencyCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { ShopsService } from '../shops/shops.service';
import { ClientShopListService } from './client-shop-list.service';
import { ClientShopsService } from './client-shops.service';

@Controller()
export class ClientShopsController {
  constructor(
    private readonly shops: ShopsService,
    private readonly shopList: ClientShopListService,
    private readonly clientShops: ClientShopsService,
  ) {}

  @Serves(clientShopsApi.list, Access.agencyUser)
  list(@CalledBy() caller: AgencyCaller, @Input() query: DirectoryQuery) {
    return this.shopList.list(caller.agencyId, query);
  }

  @Serves(clientShopsApi.create, Access.agencyUser)
  create(@CalledBy() caller: AgencyCaller, @Input() input: NewClientShopInput) {
    return this.clientShops.create(caller, input);
  }

  @Serves(clientShopsApi.update, Access.shop('oversee'))
  async update(@Param('shopId') shopId: string, @Input() changes: ShopChangesInput) {
    await this.shops.update(shopId, changes);
  }

  @Serves(clientShopsApi.readdress, Access.shop('oversee'), { rate: 'mail' })
  readdress(
    @CalledBy() caller: AgencyCaller,
    @Param('shopId') shopId: string,
    @Input() { email }: AddressInput,
  ) {
    return this.clientShops.readdressOwner(caller, shopId, email);
  }

  @Serves(clientShopsApi.remove, Access.shop('oversee'))
  remove(@Param('shopId') shopId: string) {
    return this.clientShops.remove(shopId);
  }
}
