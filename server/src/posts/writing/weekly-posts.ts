import { Injectable, Logger } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import { HOUR, WEEK } from '@shopbell/shared/durations';
import { AutopilotSettingsService } from '../../autopilot/autopilot-settings.service';
import { AppError } from '../../common/app-error';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { OnJob, type JobKind } from '../../common/jobs/declarations';
import { Jobs } from '../../common/jobs/jobs';
import type { AboutShop } from '../../shops/shops.events';
import { mayPublishUnread } from '../auto-approval';
import { WeeklyPostTurnEntity } from '../entities/weekly-post-turn.entity';
import { PostStore } from '../post-store';
import { publishPostJob } from '../publishing/post-publisher';
import { PostWriter } from './post-writer';

export const weeklyPostJob: JobKind<AboutShop> = {
  name: 'write-weekly-post',
  uniqueBy: ({ shopId }) => shopId,
};

const RETRY_WAIT = 3 * HOUR;

@Injectable()
export class WeeklyPosts {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly autopilot: AutopilotSettingsService,
    private readonly writer: PostWriter,
    private readonly store: PostStore,
  ) {}

  dueShops(): Promise<AboutShop[]> {
    return this.database.rows(
      `SELECT "shopId" FROM autopilots
       LEFT JOIN weekly_post_turns turn USING ("shopId") JOIN shops ON shops.id = "shopId"
       WHERE "postAuto" AND "linkState" = 'linked' AND (turn."dueAt" IS NULL OR turn."dueAt" <= $1)`,
      [this.clock.now()],
    );
  }

  @OnJob(weeklyPostJob)
  async write({ shopId }: AboutShop): Promise<void> {
    if (!(await this.takeTurn(shopId))) return;
    try {
      const { text, repetitive } = await this.writer.draftUnasked(shopId);
      await this.file(shopId, text, repetitive);
    } catch (err) {
      if (!(err instanceof AppError)) throw err;
      Logger.warn({ msg: 'The weekly post could not be written', shopId, err });
    }
  }

  private takeTurn(shopId: string): Promise<boolean> {
    return this.autopilot.holding(shopId, async ({ postAuto }) => {
      const turns = this.database.repository(WeeklyPostTurnEntity);
      if (!postAuto || (await turns.existsBy({ shopId, dueAt: MoreThan(this.clock.now()) })))
        return false;
      await this.setNextTurn(shopId, RETRY_WAIT);
      return true;
    });
  }

  /** Goes by the settings as they are now, which may have changed while the model wrote. */
  private file(shopId: string, text: string, repetitive: boolean): Promise<void> {
    return this.autopilot.holding(shopId, async settings => {
      if (!settings.postAuto) return;
      const state = mayPublishUnread(settings) && !repetitive ? 'publishing' : 'draft';
      const { id } = await this.store.add({ shopId, text, state, automatic: true });
      if (state === 'draft') await this.store.announce({ id, shopId }, 'post_awaiting_approval');
      else await this.jobs.enqueue(publishPostJob, { id, shopId });
      await this.setNextTurn(shopId, WEEK);
    });
  }

  private async setNextTurn(shopId: string, wait: number): Promise<void> {
    await this.database
      .repository(WeeklyPostTurnEntity)
      .upsert({ shopId, dueAt: this.clock.after(wait) }, ['shopId']);
  }
}
