import { Injectable } from '@nestjs/common';
import { aiErrors } from '@shopbell/shared/api/ai';
import { QuestionInput, SurveyInput } from '@shopbell/shared/api/surveys';
import { checkInput } from '@shopbell/shared/input/check-input';
import { AppError } from '../common/app-error';
import type { ShopCaller } from '../common/http/access';
import { AiClient } from '../integrations/ai/ai-client';
import { ShopsService } from '../shops/shops.service';
import { surveyPrompt, surveyShape } from './surveys.prompts';

@Injectable()
export class SurveyWriter {
  constructor(
    private readonly ai: AiClient,
    private readonly shops: ShopsService,
  ) {}

  /** A survey that can be saved as it is. A question that could not be is left out. */
  async draft({ shopId, language }: ShopCaller, focus = ''): Promise<SurveyInput> {
    const { name, industry } = await this.shops.get(shopId);
    const prompt = surveyPrompt({ shop: { name, industry }, language, focus });
    const { value } = await this.ai.structured(prompt, surveyShape);
    const questions = value.questions.filter(question => checkInput(QuestionInput, question).ok);
    const survey = checkInput(SurveyInput, { title: value.title, questions });
    if (!survey.ok) throw new AppError(aiErrors.ai_unusable);
    return survey.value;
  }
}
