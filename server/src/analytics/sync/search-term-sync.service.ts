import { Injectable, Logger } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import { DAY } from '@shopbell/shared/durations';
import { addMonths, pastMonths } from '@shopbell/shared/numbers/calendar';
import { rangeMonths } from '@shopbell/shared/numbers/ranges';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { GoogleError } from '../../integrations/google/google-error';
import { GooglePerformance } from '../../integrations/google/google-performance';
import { LinkAccessService } from '../../link/link-access.service';
import { SearchTermListEntity } from '../entities/search-term-list.entity';
import { ShopBasisService } from '../shop-basis.service';

const TERMS_KEPT = 50;

@Injectable()
export class SearchTermSyncService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly links: LinkAccessService,
    private readonly google: GooglePerformance,
    private readonly basis: ShopBasisService,
  ) {}

  /** Google counts terms by the month, so once a day is plenty. */
  isRecent(shopId: string): Promise<boolean> {
    return this.database
      .repository(SearchTermListEntity)
      .existsBy({ shopId, fetchedAt: MoreThan(this.clock.before(DAY)) });
  }

  /** If Google fails, the stored lists stay until the next sync of the metrics asks again. */
  async sync(shopId: string): Promise<void> {
    try {
      const lists = await this.fetchLists(shopId);
      await this.database.repository(SearchTermListEntity).upsert(lists, ['shopId', 'months']);
    } catch (err) {
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'Search terms could not be fetched', shopId, err });
    }
  }

  private async fetchLists(shopId: string): Promise<SearchTermListEntity[]> {
    const { today } = await this.basis.of(shopId);
    const access = await this.links.forJob(shopId);
    const lastMonthsTerms = await this.google.searchTerms(access, pastMonths(today, 1));
    // A month appears some days after it ends. Until then, the ranges end with the one before.
    const published = lastMonthsTerms.length > 0;

    return Promise.all(
      rangeMonths.map(async months => {
        const range = pastMonths(published ? today : addMonths(today, -1), months);
        const known = published && months === 1;
        const terms = known ? lastMonthsTerms : await this.google.searchTerms(access, range);
        const fetchedAt = this.clock.now();
        return { shopId, months, range, terms: terms.slice(0, TERMS_KEPT), fetchedAt };
      }),
    );
  }
}
