import { keywordGlossary } from '../../dev/fakes/ai/keyword-glossary';

const NAMED = 'Try Suzuya.';
const UNNAMED = 'Try Harbour House.';

const weeks = [
  { now: '2026-05-04T03:00Z', ranks: [12, 9, null], gemini: [UNNAMED] },
  { now: '2026-05-11T03:00Z', ranks: [7, 11, null], gemini: [UNNAMED] },
  { now: '2026-05-18T03:00Z', ranks: [3, 14, null], gemini: [NAMED, NAMED, UNNAMED] },
];

/** A shop measured for three weeks. Its first keyword climbs, and its last is nowhere. */
export async function addDiagnosedShop(api, language = 'en') {
  const keywords = keywordGlossary.restaurant.slice(0, 3).map(entry => entry[language]);
  let shop;
  for (const { now, gemini, ...week } of weeks) {
    const ranks = Object.fromEntries(keywords.map((text, place) => [text, week.ranks[place]]));
    await api.control('PUT', '/ai/assistants', {
      keyword: keywords[0],
      chatgpt: [NAMED],
      gemini,
      aimode: [null],
    });
    await api.control('PUT', '/ai/assistants', { keyword: keywords[1], gemini: [NAMED] });
    if (shop) await api.changeGoogle(shop.shopId, { ranks });
    await api.settle(now);
    shop ??= await api.addShop({
      language,
      keywords,
      ranks,
      reviews: [{ externalId: 'a', stars: 5 }],
    });
  }
  return { ...shop, keywords };
}
