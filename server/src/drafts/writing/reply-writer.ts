import { Injectable } from '@nestjs/common';
import type { DraftProgress } from '@shopbell/shared/api/drafts';
import type { TextLanguage } from '@shopbell/shared/languages';
import { isBlank } from '@shopbell/shared/text';
import { AppError } from '../../common/app-error';
import { Clock } from '../../common/clock';
import type { Watcher } from '../../common/http/event-stream';
import { findNearCopy } from '../checks/near-copy';
import { withFreshWording } from '../prompts/corrections';
import { replyPrompt } from '../prompts/reply-prompt';
import { bareReply, ReplyHistory } from '../voice/reply-history';
import { signed, withoutLetterEnding } from '../voice/signature';
import { CheckedWriter, FailedChecks, type CheckedText, type Commission } from './checked-writer';
import { briefFor } from './reply-brief';
import { previewFor } from './reply-preview';
import { replyRules, type ReplyRequest, type ReviewToAnswer } from './reply-rules';
import { putInName, withoutGuessedTitle } from './reviewer-name';
import { ShopContexts } from './shop-context';

interface WrittenReply extends CheckedText {
  lang: TextLanguage;
  /** Still a near copy of a recent reply, after one more try. */
  repetitive: boolean;
}

const withoutGuesses = (answer: string) => withoutGuessedTitle(withoutLetterEnding(answer));

/** Writes a checked reply in the shop's voice. It stores nothing. */
@Injectable()
export class ReplyWriter {
  constructor(
    private readonly clock: Clock,
    private readonly contexts: ShopContexts,
    private readonly history: ReplyHistory,
    private readonly writer: CheckedWriter,
  ) {}

  async write(
    review: ReviewToAnswer,
    request: ReplyRequest = {},
    watcher?: Watcher<DraftProgress>,
  ): Promise<WrittenReply> {
    const context = await this.contexts.of(review.shopId);
    const { signature } = context.voice;
    const past = await this.history.of(review.shopId, signature);
    const rules = replyRules(context, review, request);
    const brief = briefFor({ ...context, review, request, rules, past, now: this.clock.now() });

    const withName = (text: string) =>
      putInName(text, brief.mayUseName ? review.author : '', rules.lang);
    const commission: Commission = {
      prompt: replyPrompt(brief),
      rules,
      // In a revision, the title and the ending may be the owner's own.
      finish: answer => signed(withName(brief.draft ? answer : withoutGuesses(answer)), signature),
      ...(watcher && previewFor(watcher, withName)),
    };
    // There are only so many ways to thank someone for a bare rating.
    const rivals = isBlank(review.text) ? [] : past.sent;
    const originalOf = ({ text }: CheckedText) =>
      findNearCopy(bareReply({ text, author: review.author }, signature), rivals);

    const first = await this.writer.write(commission);
    // A revision must keep the wording that the owner has chosen.
    const original = brief.draft ? undefined : originalOf(first);
    const written = original ? await this.reword(first, original, commission) : first;
    return { ...written, lang: rules.lang, repetitive: originalOf(written) !== undefined };
  }

  /** One more try. If that goes wrong, the near copy is still better than no draft. */
  private async reword(
    copy: CheckedText,
    original: string,
    commission: Commission,
  ): Promise<CheckedText> {
    commission.onRetry?.();
    const prompt = withFreshWording(commission.prompt, original);
    const { text, attempts } = await this.writer
      .write({ ...commission, prompt }, 1)
      .catch((error: unknown) => {
        if (commission.signal?.aborted || !(error instanceof AppError)) throw error;
        return { text: copy.text, attempts: error instanceof FailedChecks ? error.attempts : [] };
      });
    return { text, attempts: [...copy.attempts, ...attempts] };
  }
}
