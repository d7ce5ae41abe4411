import { spellingsOf } from '@shopbell/shared/keywords/matcher';
import type { FakeAi } from '../fakes/ai/fake-ai';
import { farewells, thanks } from './courtesies';
import type { Phrasebook, ShopStory, WrittenReview } from './story';

/** Lets the fake model translate and judge any text composed from these sentences. */
export function teachPhrasebook(
  { known }: FakeAi,
  { occasions, praise, grievances }: Phrasebook,
): void {
  const answers = [...praise, ...grievances].map(({ answer }) => answer);
  known.add(
    ...[...occasions, ...answers, ...thanks, ...farewells].map(translations => ({ translations })),
    ...praise.flatMap(({ topic, remarks }) =>
      remarks.map(translations => ({ translations, praised: [topic] })),
    ),
    ...grievances.flatMap(({ topic, remarks, reason }) =>
      remarks.map(translations => ({ translations, criticised: [topic], complaint: reason })),
    ),
  );
}

export function teachReviews({ known }: FakeAi, reviews: WrittenReview[]): void {
  for (const { translations, praised, criticised, complaint } of reviews) {
    if (translations) known.add({ translations, praised, criticised, complaint });
  }
}

export function teachKeywords({ known }: FakeAi, { shop, keywords }: ShopStory): void {
  for (const keyword of keywords) {
    const spellings = spellingsOf({ ...keyword, lang: shop.language });
    known.add({
      translations: Object.fromEntries(spellings.map(({ lang, text }) => [lang, text])),
    });
  }
}
