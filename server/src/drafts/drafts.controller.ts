import { Controller, Param } from '@nestjs/common';
import {
  DraftEditInput,
  DraftRequestInput,
  draftsApi,
  TranslationInput,
  type DraftProgress,
} from '@shopbell/shared/api/drafts';
import { Access } from '../common/http/access';
import { Streams, WatchedBy, type Watcher } from '../common/http/event-stream';
import { Input, Serves } from '../common/http/route';
import { Jobs } from '../common/jobs/jobs';
import { mayAnswer } from '../reviews/review-access';
import { DraftStore } from './draft-store';
import { DraftingService } from './drafting.service';
import { prepareReviewJob } from './drafts.jobs';
import { presentDraft } from './present-draft';
import { TranslationService } from './translation.service';

@Controller()
export class DraftsController {
  constructor(
    private readonly jobs: Jobs,
    private readonly store: DraftStore,
    private readonly drafting: DraftingService,
    private readonly translations: TranslationService,
  ) {}

  @Serves(draftsApi.write, mayAnswer, { rate: 'ai' })
  @Streams()
  async write(
    @Param('reviewId') reviewId: string,
    @Input() input: DraftRequestInput,
    @WatchedBy() watcher: Watcher<DraftProgress>,
  ) {
    return presentDraft(await this.drafting.draft(reviewId, input, watcher));
  }

  @Serves(draftsApi.save, mayAnswer)
  async save(@Param('reviewId') reviewId: string, @Input() edit: DraftEditInput) {
    return presentDraft(await this.store.saveEdit(reviewId, edit));
  }

  @Serves(draftsApi.prepare, mayAnswer, { rate: 'ai' })
  prepare(@Param('reviewId') reviewId: string) {
    return this.jobs.enqueue(prepareReviewJob, { reviewId });
  }

  @Serves(draftsApi.translate, Access.shop('reviews'), { rate: 'ai' })
  async translate(@Input() input: TranslationInput) {
    return { text: await this.translations.translate(input) };
  }
}
