import { Controller } from '@nestjs/common';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Serves } from '../common/http/route';
import { KeywordUsageService } from './keyword-usage.service';

@Controller()
export class KeywordUsageController {
  constructor(private readonly usage: KeywordUsageService) {}

  @Serves(keywordsApi.usage, Access.shop('manage'))
  read(@CalledBy() { shopId }: ShopCaller) {
    return this.usage.count(shopId);
  }
}
