import { spellingsOf } from '@shopbell/shared/keywords/matcher';
import { hideName } from '../../server/src/drafts/writing/reviewer-name';
import type { FakeAi } from '../fakes/ai/fake-ai';
import { farewells, thanks } from './courtesies';
import type { Phrasebook, ShopStory, Wording, WrittenReview } from './story';

/** Lets the fake model translate and judge any text composed from these sentences. */
export function teachPhrasebook(
  { known }: FakeAi,
  { occasions, praise, grievances }: Phrasebook,
): void {
  const answers = [...praise, ...grievances].map(({ answer }) => answer);
  known.add(
    ...[...occasions, ...answers, ...thanks, ...farewells].map(translations => ({
      translations,
    })),
    ...praise.flatMap(({ topic, remarks }) =>
      remarks.map(translations => ({ translations, praised: [topic] })),
    ),
    ...grievances.flatMap(({ topic, remarks, reason }) =>
      remarks.map(translations => ({ translations, criticised: [topic], complaint: reason })),
    ),
  );
}

export function teachReviews({ known }: FakeAi, reviews: WrittenReview[]): void {
  for (const { author, translations, praised, criticised, complaint, draft } of reviews) {
    if (translations) known.add({ translations, praised, criticised, complaint });
    if (draft) known.add({ translations: draft }, { translations: withoutName(draft, author) });
  }
}

/** As the model sees a draft. */
const withoutName = (draft: Wording, author: string) =>
  Object.fromEntries(Object.entries(draft).map(([lang, text]) => [lang, hideName(text, author)]));

export function teachKeywords({ known }: FakeAi, { shop, keywords }: ShopStory): void {
  for (const keyword of keywords) {
    const spellings = spellingsOf({ ...keyword, lang: shop.language });
    known.add({
      translations: Object.fromEntries(spellings.map(({ lang, text }) => [lang, text])),
    });
  }
}
