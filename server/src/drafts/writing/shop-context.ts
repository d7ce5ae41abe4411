import { Injectable } from '@nestjs/common';
import type { Voice } from '@shopbell/shared/api/voice';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { KeywordsService } from '../../keywords/keywords.service';
import type { ShopEntity } from '../../shops/entities/shop.entity';
import { ShopsService } from '../../shops/shops.service';
import { VoiceService } from '../voice/voice.service';

/** What the owner has decided about a shop's replies. */
export interface ShopContext {
  shop: ShopEntity;
  voice: Voice;
  keywords: KeywordEntity[];
}

@Injectable()
export class ShopContexts {
  constructor(
    private readonly shops: ShopsService,
    private readonly voices: VoiceService,
    private readonly keywords: KeywordsService,
  ) {}

  async of(shopId: string): Promise<ShopContext> {
    const [shop, voice, keywords] = await Promise.all([
      this.shops.get(shopId),
      this.voices.get(shopId),
      this.keywords.ofShop(shopId),
    ]);
    return { shop, voice, keywords };
  }
}
