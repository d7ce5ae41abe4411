import { Injectable } from '@nestjs/common';
import { OnEvent, OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { AssistantClients } from '../integrations/assistants/assistant-clients';
import { GooglePlaces } from '../integrations/google/google-places';
import { keywordAdded, type AboutKeyword } from '../keywords/keywords.events';
import { listingFirstRead } from '../listing/listing.events';
import type { AboutShop } from '../shops/shops.events';
import { DiagnosisSchedule } from './diagnosis-schedule';
import { MentionCounter } from './mentions/mention-counter';
import { askAssistantsJob, RunStarter, type AboutRun } from './mentions/run-starter';
import { RankChecker } from './ranks/rank-checker';

const checkRankJob: JobKind<AboutKeyword> = {
  name: 'check-rank',
  uniqueBy: ({ keywordId }) => keywordId,
};

const diagnoseJob: JobKind<AboutShop> = { name: 'diagnose-shop', uniqueBy: ({ shopId }) => shopId };

@Injectable()
export class DiagnosisJobs {
  constructor(
    private readonly jobs: Jobs,
    private readonly places: GooglePlaces,
    private readonly assistants: AssistantClients,
    private readonly schedule: DiagnosisSchedule,
    private readonly ranks: RankChecker,
    private readonly runs: RunStarter,
    private readonly mentions: MentionCounter,
  ) {}

  @Sweep('diagnose-due-shops', '*/5 * * * *')
  async diagnoseDue(): Promise<void> {
    await this.runs.requeueUnfinished();
    const due = [
      ...(this.places.isConfigured ? await this.schedule.due('rank') : []),
      ...(this.assistants.configured.length > 0 ? await this.schedule.due('mentions') : []),
    ];
    const shopIds = new Set(due.map(({ shopId }) => shopId));
    await this.jobs.enqueue(diagnoseJob, ...Array.from(shopIds, shopId => ({ shopId })));
  }

  @OnEvent(listingFirstRead, diagnoseJob)
  async diagnose({ shopId }: AboutShop): Promise<void> {
    await this.jobs.enqueue(checkRankJob, ...(await this.schedule.due('rank', shopId)));
    await this.runs.startDue(shopId);
  }

  @OnEvent(keywordAdded, checkRankJob)
  checkRank({ keywordId }: AboutKeyword): Promise<void> {
    return this.ranks.checkIfDue(keywordId);
  }

  @OnJob(askAssistantsJob)
  askAssistants({ runId }: AboutRun): Promise<void> {
    return this.mentions.carryOut(runId);
  }
}
