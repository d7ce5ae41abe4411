import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Settings } from '../../common/config/settings';
import { turnsPerMinute } from '../../link/google-budget';

/** A person's requests go ahead of background work, so pull to refresh has to keep to a share. */
@Injectable()
export class RefreshAllowance {
  private readonly ofOneShop: RateLimiterMemory;
  private readonly ofAllShops: RateLimiterMemory;

  constructor(settings: Settings) {
    this.ofOneShop = new RateLimiterMemory({
      points: turnsPerMinute(settings, 'refreshesOfOneShop'),
      duration: 60,
    });
    this.ofAllShops = new RateLimiterMemory({
      points: turnsPerMinute(settings, 'refreshes'),
      duration: 60,
    });
  }

  /** False if none is left. A shop past its own share takes nothing from the others'. */
  async take(shopId: string): Promise<boolean> {
    try {
      await this.ofOneShop.consume(shopId);
      await this.ofAllShops.consume('all');
      return true;
    } catch {
      return false;
    }
  }
}
