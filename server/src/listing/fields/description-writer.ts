import { Injectable } from '@nestjs/common';
import { MAX_DESCRIPTION_LENGTH } from '@shopbell/shared/api/listing';
import { compileKeywords, spellingsOf } from '@shopbell/shared/keywords/matcher';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { tidyParagraphs } from '@shopbell/shared/listing/tidy';
import type { TextRules } from '../../drafts/checks/text-rules';
import { CheckedWriter } from '../../drafts/writing/checked-writer';
import { ShopContexts, type ShopContext } from '../../drafts/writing/shop-context';
import { ListingFacts } from '../listing-facts';
import { MenuService } from '../menu/menu.service';
import { DESCRIPTION_KEYWORDS, descriptionPrompt } from './description-prompt';

@Injectable()
export class DescriptionWriter {
  constructor(
    private readonly contexts: ShopContexts,
    private readonly facts: ListingFacts,
    private readonly menu: MenuService,
    private readonly writer: CheckedWriter,
  ) {}

  /** Only a suggestion: nothing is stored or sent. */
  async suggest(shopId: string, language: DisplayLanguage): Promise<string> {
    const context = await this.contexts.of(shopId);
    const { shop, voice, keywords } = context;
    const listing = await this.facts.of(shopId);
    const spellings = keywords.flatMap(spellingsOf).filter(({ lang }) => lang === language);
    const prompt = descriptionPrompt({
      language,
      shop: {
        name: shop.name,
        industry: shop.industry,
        category: listing?.category ?? '',
        locality: listing?.place.locality ?? '',
      },
      currentDescription: listing?.description ?? '',
      facts: voice.facts,
      menu: (await this.menu.page(shopId, {})).items.map(({ name }) => name),
      keywords: spellings.slice(0, DESCRIPTION_KEYWORDS).map(({ text }) => text),
      doNotUse: voice.avoidWords,
    });
    const rules = descriptionRules(context, language);
    return (await this.writer.write({ prompt, rules, finish: tidyParagraphs })).text;
  }
}

function descriptionRules(
  { shop, voice, keywords }: ShopContext,
  lang: DisplayLanguage,
): TextRules {
  const names = [shop.name];
  // A keyword that is switched off for replies is still one that the shop wants to be found by.
  const wanted = keywords.map(keyword => ({ ...keyword, usedInReplies: true }));
  return {
    lang,
    findKeywords: compileKeywords(wanted, names),
    keywordCap: 2 * DESCRIPTION_KEYWORDS,
    supplied: names,
    names,
    avoidWords: voice.avoidWords,
    // Japanese takes three bytes a character, and needs fewer characters.
    maxBytes: MAX_DESCRIPTION_LENGTH * (lang === 'ja' ? 2 : 1),
  };
}
