import { Injectable, Logger } from '@nestjs/common';
import { HOUR, WEEK } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { GooglePlaces } from '../../integrations/google/google-places';
import { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { KeywordsService } from '../../keywords/keywords.service';
import { ListingFacts } from '../../listing/listing-facts';
import { DiagnosisSchedule } from '../diagnosis-schedule';
import { RankCheckEntity } from '../entities/rank-check.entity';
import { placeIdOf } from '../place-id';

const RETRY_AFTER = HOUR;

@Injectable()
export class RankChecker {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly places: GooglePlaces,
    private readonly keywords: KeywordsService,
    private readonly listing: ListingFacts,
    private readonly schedule: DiagnosisSchedule,
  ) {}

  async checkIfDue(keywordId: string): Promise<void> {
    if (!this.places.isConfigured) return;
    const keyword = await this.database
      .repository(KeywordEntity)
      .findOneByOrFail({ id: keywordId });
    const placeId = await placeIdOf(this.database, keyword.shopId);
    if (!placeId || !(await this.schedule.dueIds('rank', keyword.shopId)).has(keywordId)) return;

    const rank = await this.search(placeId, keyword).catch((err: unknown) => {
      Logger.warn({ msg: 'A rank could not be checked', keywordId, err });
      return 'failed' as const;
    });
    await this.keywords.whileLocked(keyword.shopId, async keywords => {
      if (!keywords.some(({ id }) => id === keywordId)) return;
      if (rank !== 'failed') await this.record(keywordId, rank);
      const wait = rank === 'failed' ? RETRY_AFTER : WEEK;
      await this.schedule.setTurn('rank', keywordId, this.clock.after(wait));
    });
  }

  /** Searches from the shop's own pin, or in its town if it has none. */
  private async search(placeId: string, { shopId, text, lang }: KeywordEntity) {
    const place = (await this.listing.of(shopId))?.place;
    const centre = await this.places.pinOf(placeId);
    // With neither, Google would search around the server.
    if (!centre && !place?.locality) throw new Error('The shop has no pin and no town');
    return this.places.rankOf(placeId, {
      textQuery: centre ? text : `${text} ${place?.locality}`,
      languageCode: lang,
      regionCode: place?.regionCode || undefined,
      centre,
    });
  }

  private async record(keywordId: string, rank: number | null): Promise<void> {
    const now = this.clock.now();
    await this.database.repository(KeywordEntity).update(keywordId, { rank, rankCheckedAt: now });
    await this.database.repository(RankCheckEntity).insert({ keywordId, rank, createdAt: now });
  }
}
