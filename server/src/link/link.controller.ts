import { Controller, HttpStatus, Redirect } from '@nestjs/common';
import {
  ConsentAnswerQuery,
  linkApi,
  LocationChoiceInput,
  LocationSearchInput,
} from '@shopbell/shared/api/link';
import { Settings } from '../common/config/settings';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { presentShop } from '../shops/present-shop';
import { ShopsService } from '../shops/shops.service';
import { ConsentService } from './consent.service';
import { LinkingService } from './linking.service';
import { UnlinkingService } from './unlinking.service';

@Controller()
export class LinkController {
  constructor(
    private readonly settings: Settings,
    private readonly shops: ShopsService,
    private readonly consent: ConsentService,
    private readonly linking: LinkingService,
    private readonly unlinking: UnlinkingService,
  ) {}

  @Serves(linkApi.start, Access.shop('manage'))
  async start(@CalledBy() caller: ShopCaller) {
    return { url: await this.consent.begin(caller) };
  }

  @Serves(linkApi.callback, Access.anyone)
  @Redirect(undefined, HttpStatus.FOUND)
  async callback(@Input() answer: ConsentAnswerQuery) {
    const outcome = await this.consent.finish(answer);
    const url = new URL(this.settings.OAUTH_RETURN_URL);
    for (const [name, value] of Object.entries({ ...outcome })) url.searchParams.set(name, value);
    return { url: url.href };
  }

  @Serves(linkApi.locations, Access.shop('manage'))
  async locations(@CalledBy() caller: ShopCaller, @Input() input: LocationSearchInput) {
    return { items: await this.linking.choices(caller, input), nextCursor: null };
  }

  @Serves(linkApi.complete, Access.shop('manage'))
  async complete(@CalledBy() caller: ShopCaller, @Input() choice: LocationChoiceInput) {
    await this.linking.complete(caller, choice);
    return presentShop(await this.shops.get(caller.shopId), caller);
  }

  @Serves(linkApi.unlink, Access.shop('manage'))
  async unlink(@CalledBy() caller: ShopCaller) {
    await this.unlinking.unlink(caller.shopId);
    return presentShop(await this.shops.get(caller.shopId), caller);
  }
}
