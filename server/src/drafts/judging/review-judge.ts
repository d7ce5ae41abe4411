import { Injectable } from '@nestjs/common';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { isBlank } from '@shopbell/shared/text';
import { Database } from '../../common/database/database';
import { AiClient } from '../../integrations/ai/ai-client';
import { UnusableAnswer } from '../../integrations/ai/ai-failures';
import type { ValueOf } from '../../integrations/ai/shape';
import { noUsage, type Usage } from '../../integrations/ai/usage';
import { ReviewEntity, type Verdict } from '../../reviews/entities/review.entity';
import { ReviewFlagsService } from '../../reviews/review-flags.service';
import { verdictPrompt, verdictShape } from '../prompts/verdict-prompt';
import { hideWholeName } from '../writing/reviewer-name';

type ReviewToJudge = Pick<ReviewEntity, 'stars' | 'text' | 'author'>;

interface Opinion {
  value: ValueOf<typeof verdictShape>;
  usage: Usage;
}

export interface Assessment extends Pick<
  ReviewEntity,
  'isComplaint' | 'complaintReason' | 'praised' | 'criticised'
> {
  verdict: Verdict;
  usage: Usage;
}

const bareOpinion = (verdict: Verdict, usage: Usage): Opinion => ({
  value: { verdict, negativeWords: '', reason: '', praised: [], criticised: [] },
  usage,
});

/** A model that quotes a grievance and names its topic has found one, whatever it then concludes. */
const verdictOf = ({ verdict, negativeWords, criticised }: Opinion['value']): Verdict =>
  !isBlank(negativeWords) && criticised.length > 0 ? 'complaint' : verdict;

@Injectable()
export class ReviewJudge {
  constructor(
    private readonly database: Database,
    private readonly ai: AiClient,
    private readonly flags: ReviewFlagsService,
  ) {}

  /** What the model makes of a review. It stores nothing. */
  async assess(review: ReviewToJudge, ownerLanguage: DisplayLanguage): Promise<Assessment> {
    const { value, usage } = await this.askModel(review, ownerLanguage);
    const verdict = verdictOf(value);
    const isComplaint = verdict === 'complaint' || (verdict === 'unsure' && review.stars <= 2);
    return {
      verdict,
      isComplaint,
      complaintReason: (isComplaint && value.reason.trim()) || null,
      praised: [...new Set(value.praised)],
      criticised: [...new Set(value.criticised)],
      usage,
    };
  }

  /** Judges this version of a review once, and flags it if it is a complaint. */
  async judge(review: ReviewEntity, ownerLanguage: DisplayLanguage): Promise<void> {
    if (review.verdict) return;
    const { usage, ...findings } = await this.assess(review, ownerLanguage).catch(
      async (error: unknown) => {
        // The owner must hear of a likely complaint without waiting for the model to return.
        if (review.isComplaint) await this.flags.flag(review.id, 'complaint');
        throw error;
      },
    );
    await this.database.transaction(async () => {
      const { affected } = await this.database
        .repository(ReviewEntity)
        .update({ id: review.id, version: review.version }, findings);
      if (affected && findings.isComplaint) await this.flags.flag(review.id, 'complaint');
    });
  }

  private async askModel(
    { stars, text, author }: ReviewToJudge,
    ownerLanguage: DisplayLanguage,
  ): Promise<Opinion> {
    if (isBlank(text)) return bareOpinion('clear', noUsage);
    const review = { stars, text: hideWholeName(text, author) };
    try {
      return await this.ai.structured(verdictPrompt({ review, ownerLanguage }), verdictShape);
    } catch (error) {
      if (error instanceof UnusableAnswer) return bareOpinion('unsure', error.usage);
      throw error;
    }
  }
}
