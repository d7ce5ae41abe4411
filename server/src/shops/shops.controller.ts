import { Controller } from '@nestjs/common';
import { commonErrors } from '@shopbell/shared/api/errors';
import { NewShopInput, ShopChangesInput, shopsApi } from '@shopbell/shared/api/shops';
import { AppError } from '../common/app-error';
import { Access, type Caller, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { listLocaleChoices } from './locale-choices';
import { presentShop } from './present-shop';
import { fullRights } from './shop-rights';
import { ShopsService } from './shops.service';

@Controller()
export class ShopsController {
  constructor(private readonly shops: ShopsService) {}

  @Serves(shopsApi.create, Access.accountHolder)
  async create(@CalledBy() caller: Caller, @Input() input: NewShopInput) {
    if (caller.role !== 'owner') throw new AppError(commonErrors.not_permitted);
    return presentShop(await this.shops.create(caller.userId, input), fullRights);
  }

  @Serves(shopsApi.read, Access.shop('member'))
  async read(@CalledBy() caller: ShopCaller) {
    return presentShop(await this.shops.get(caller.shopId), caller);
  }

  @Serves(shopsApi.update, Access.shop('manage'))
  async update(@CalledBy() caller: ShopCaller, @Input() changes: ShopChangesInput) {
    return presentShop(await this.shops.update(caller.shopId, changes), caller);
  }

  @Serves(shopsApi.completeSetup, Access.shop('manage'))
  async completeSetup(@CalledBy() caller: ShopCaller) {
    return presentShop(await this.shops.completeSetup(caller.shopId), caller);
  }

  @Serves(shopsApi.localeChoices, Access.signedIn)
  localeChoices(@CalledBy() caller: Caller) {
    return listLocaleChoices(caller.language);
  }
}
