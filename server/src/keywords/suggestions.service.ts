import { Injectable } from '@nestjs/common';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { AiClient } from '../integrations/ai/ai-client';
import { ShopsService } from '../shops/shops.service';
import { suggestionsPrompt, suggestionsShape } from './keywords.prompts';
import { KeywordsService } from './keywords.service';
import { twinOfAny } from './twins';
import { isPhrase, wellWritten } from './vetting';

const MOST_SUGGESTIONS = 8;

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly ai: AiClient,
    private readonly shops: ShopsService,
    private readonly keywords: KeywordsService,
  ) {}

  /** Specific phrases only: the cap on a bare category or place would ration an everyday word. */
  async suggest(shopId: string): Promise<string[]> {
    const { name, industry, language } = await this.shops.get(shopId);
    const keywords = await this.keywords.ofShop(shopId);
    const existing = keywords.map(({ text }) => text);
    const prompt = suggestionsPrompt({ shop: { name, industry }, language, existing });
    const { value } = await this.ai.structured(prompt, suggestionsShape);

    const isTwin = twinOfAny(keywords);
    const seen = new Set(value.generalTerms.map(foldKeyword));
    const suggestions: string[] = [];
    for (const proposal of wellWritten(value.keywords.map(text => ({ lang: language, text })))) {
      const folded = foldKeyword(proposal.text);
      if (seen.has(folded) || foldKeyword(name).includes(folded)) continue;
      seen.add(folded);
      if (isPhrase(proposal) && !isTwin(proposal.text)) suggestions.push(proposal.text);
    }
    return suggestions.slice(0, MOST_SUGGESTIONS);
  }
}
