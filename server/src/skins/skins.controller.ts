import { Controller } from '@nestjs/common';
import { SkinInput, skinsApi, SkinWishInput } from '@shopbell/shared/api/skins';
import { Access, type AgencyCaller, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { ShopsService } from '../shops/shops.service';
import { SkinDesigner } from './skin-designer';
import { SkinsService } from './skins.service';

@Controller()
export class SkinsController {
  constructor(
    private readonly shops: ShopsService,
    private readonly skins: SkinsService,
    private readonly designer: SkinDesigner,
  ) {}

  @Serves(skinsApi.ofShop, Access.shop('member'))
  async ofShop(@CalledBy() { shopId }: ShopCaller) {
    const { agencyId } = await this.shops.get(shopId);
    return { skin: await this.skins.inEffectFor(agencyId) };
  }

  @Serves(skinsApi.settings, Access.agencyUser)
  settings(@CalledBy() { agencyId }: AgencyCaller) {
    return this.skins.settingsOf(agencyId);
  }

  @Serves(skinsApi.save, Access.agencyUser)
  save(@CalledBy() { agencyId }: AgencyCaller, @Input() skin: SkinInput) {
    return this.skins.save(agencyId, skin);
  }

  @Serves(skinsApi.revert, Access.agencyUser)
  revert(@CalledBy() { agencyId }: AgencyCaller) {
    return this.skins.revert(agencyId);
  }

  @Serves(skinsApi.propose, Access.agencyUser, { rate: 'ai' })
  async propose(
    @CalledBy() { agencyId, language }: AgencyCaller,
    @Input() { wish = '' }: SkinWishInput,
  ) {
    const { agencyName } = await this.skins.settingsOf(agencyId);
    return { proposals: await this.designer.propose({ agencyName, language, wish }) };
  }
}
