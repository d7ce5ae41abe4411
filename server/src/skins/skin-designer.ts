import { Injectable } from '@nestjs/common';
import { aiErrors } from '@shopbell/shared/api/ai';
import { SkinInput, type SkinProposal } from '@shopbell/shared/api/skins';
import { checkInput } from '@shopbell/shared/input/check-input';
import { makeReadable } from '@shopbell/shared/skins/colors';
import { AppError } from '../common/app-error';
import { AiClient } from '../integrations/ai/ai-client';
import { skinProposalsPrompt, skinProposalsShape, type SkinProposalsData } from './skins.prompts';

function toSaveable({ name, ...parts }: SkinProposal): SkinProposal {
  const skin = checkInput(SkinInput, parts);
  if (!skin.ok) throw new AppError(aiErrors.ai_unusable);
  return { name, subtitle: skin.value.subtitle, colors: makeReadable(skin.value.colors) };
}

@Injectable()
export class SkinDesigner {
  constructor(private readonly ai: AiClient) {}

  async propose(data: SkinProposalsData): Promise<SkinProposal[]> {
    const { value } = await this.ai.structured(skinProposalsPrompt(data), skinProposalsShape);
    return [value.first, value.second, value.third].map(toSaveable);
  }
}
