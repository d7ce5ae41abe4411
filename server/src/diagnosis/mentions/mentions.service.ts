import { Injectable } from '@nestjs/common';
import type {
  AioRun,
  KeywordStanding,
  MentionReport,
  Obstacle,
} from '@shopbell/shared/api/diagnosis';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { pageNewestFirst } from '../../common/database/paging';
import { AssistantClients } from '../../integrations/assistants/assistant-clients';
import { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { KeywordsService } from '../../keywords/keywords.service';
import { ListingFacts } from '../../listing/listing-facts';
import { ShopsService } from '../../shops/shops.service';
import { AioRunEntity } from '../entities/aio-run.entity';
import { placeIdOf } from '../place-id';
import { presentRun } from './present-run';
import { RunLedger } from './run-ledger';

@Injectable()
export class MentionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly assistants: AssistantClients,
    private readonly shops: ShopsService,
    private readonly keywords: KeywordsService,
    private readonly listing: ListingFacts,
  ) {}

  async report(shopId: string): Promise<MentionReport> {
    const keywords = await this.keywords.ofShop(shopId);
    const ledger = await this.ledger(shopId);
    return {
      obstacle: await this.obstacle(shopId),
      keywords: keywords.map(keyword => standingOf(keyword, ledger.runsOf(keyword))),
      quota: ledger.quotaFor(keywords),
    };
  }

  async history(keywordId: string, query: PageQuery): Promise<Page<AioRun>> {
    const { shopId, text } = await this.database
      .repository(KeywordEntity)
      .findOneByOrFail({ id: keywordId });
    const done = { shopId, keywordKey: foldKeyword(text), state: 'done' };
    const page = await pageNewestFirst(this.runs().createQueryBuilder('run').where(done), query);
    return { ...page, items: page.items.map(run => presentRun(keywordId, run)) };
  }

  async ledger(shopId: string): Promise<RunLedger> {
    // The quota keeps these to a few hundred rows a year.
    const runs = await this.runs().find({ where: { shopId }, order: { createdAt: 'DESC' } });
    return new RunLedger(runs, this.clock.now(), (await this.shops.get(shopId)).timeZone);
  }

  async obstacle(shopId: string): Promise<Obstacle | null> {
    if (this.assistants.configured.length === 0) return 'not_configured';
    const locality = (await this.listing.of(shopId))?.place.locality;
    return locality && (await placeIdOf(this.database, shopId)) ? null : 'not_located';
  }

  private runs() {
    return this.database.repository(AioRunEntity);
  }
}

function standingOf({ id, text }: KeywordEntity, runs: AioRunEntity[]): KeywordStanding<AioRun> {
  const done = runs.filter(({ state }) => state === 'done').slice(0, 2);
  const [latest = null, previous = null] = done.map(run => presentRun(id, run));
  const attempt = runs.map(({ state }) => state).find(state => state !== 'done') ?? null;
  return { keywordId: id, text, latest, previous, attempt };
}
