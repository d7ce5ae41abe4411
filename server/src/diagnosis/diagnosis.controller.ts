import { Controller, Param } from '@nestjs/common';
import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { KeywordEntity } from '../keywords/entities/keyword.entity';
import { FindingsService } from './findings/findings.service';
import { MentionsService } from './mentions/mentions.service';
import { presentRun } from './mentions/present-run';
import { RunStarter } from './mentions/run-starter';
import { RanksService } from './ranks/ranks.service';

@Controller()
export class DiagnosisController {
  constructor(
    private readonly ranks: RanksService,
    private readonly mentions: MentionsService,
    private readonly runs: RunStarter,
    private readonly findings: FindingsService,
  ) {}

  @Serves(diagnosisApi.ranks, Access.shop('analytics'))
  rankReport(@CalledBy() { shopId }: ShopCaller) {
    return this.ranks.report(shopId);
  }

  @Serves(diagnosisApi.rankHistory, Access.shopOf(KeywordEntity, 'analytics'))
  rankHistory(@Param('keywordId') keywordId: string, @Input() query: PageQuery) {
    return this.ranks.history(keywordId, query);
  }

  @Serves(diagnosisApi.mentions, Access.shop('analytics'))
  mentionReport(@CalledBy() { shopId }: ShopCaller) {
    return this.mentions.report(shopId);
  }

  @Serves(diagnosisApi.runHistory, Access.shopOf(KeywordEntity, 'analytics'))
  runHistory(@Param('keywordId') keywordId: string, @Input() query: PageQuery) {
    return this.mentions.history(keywordId, query);
  }

  @Serves(diagnosisApi.startRun, Access.shopOf(KeywordEntity, 'manage'), { rate: 'ai' })
  async startRun(@CalledBy() { shopId }: ShopCaller, @Param('keywordId') keywordId: string) {
    return presentRun(keywordId, await this.runs.startNow(shopId, keywordId));
  }

  @Serves(diagnosisApi.improvable, Access.shop('analytics'))
  async improvable(@CalledBy() { shopId }: ShopCaller) {
    return { findings: await this.findings.improvable(shopId) };
  }
}
