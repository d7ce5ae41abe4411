import { farewells, thanks } from './courtesies';
import type { Dice } from './dice';
import { guestNames } from './guests';
import type { GuestLanguage, Phrasebook, Subject, Wording, WrittenReview } from './story';

// prettier-ignore
const starPercents: [number, number][] = [[5, 51], [4, 29], [3, 12], [2, 5], [1, 3]];
const RATING_ONLY_SHARE = 0.14;

/** A review whose sentences fit its stars, and the owner's reply to what it says. */
export function composeReview(dice: Dice, book: Phrasebook): WrittenReview & { reply: string } {
  const lang = dice.weighted(book.languages);
  const stars = dice.weighted(starPercents);
  const author = dice.deal(guestNames[lang]);
  const opening = dice.deal(thanks);
  const farewell = dice.deal(farewells);
  if (dice.chance(RATING_ONLY_SHARE))
    return { author, stars, reply: join([opening, farewell], lang) };

  const occasion = dice.chance(0.35) ? [dice.deal(writtenIn(lang, book.occasions))] : [];
  const liked = bringUp(dice, lang, book.praise, countPraise(dice, stars));
  const hasGrievance = stars <= 3 || (stars === 4 && dice.chance(0.2));
  const disliked = bringUp(dice, lang, apartFrom(liked, book.grievances), Number(hasGrievance));
  const sentences = [...occasion, ...[...liked, ...disliked].map(({ remark }) => remark)];
  const answers = [...liked.slice(0, 1), ...disliked].map(({ answer }) => answer);

  const say = (language: GuestLanguage) => join(sentences, language);
  return {
    author,
    stars,
    lang,
    translations: { ja: say('ja'), en: say('en'), es: say('es'), [lang]: say(lang) },
    praised: [...new Set(liked.map(({ topic }) => topic))],
    criticised: disliked.map(({ topic }) => topic),
    complaint: disliked[0]?.reason,
    reply: join([opening, ...answers, ...(stars >= 4 ? [farewell] : [])], lang),
  };
}

function countPraise(dice: Dice, stars: number): number {
  if (stars <= 2) return 0;
  return stars === 3 || dice.chance(0.35) ? 1 : 2;
}

/** One remark on each of `count` different subjects. */
function bringUp<Kind extends Subject>(
  dice: Dice,
  lang: GuestLanguage,
  subjects: Kind[],
  count: number,
): (Kind & { remark: Wording })[] {
  if (count === 0) return [];
  const remark = dice.deal(subjects.flatMap(({ remarks }) => writtenIn(lang, remarks)));
  const raised = subjects.filter(({ remarks }) => remarks.includes(remark));
  const others = subjects.filter(subject => !raised.includes(subject));
  return [
    ...raised.map(subject => ({ ...subject, remark })),
    ...bringUp(dice, lang, others, count - 1),
  ];
}

/** Nobody praises the short queue and then complains about the wait. */
const apartFrom = <Kind extends Subject>(liked: Subject[], subjects: Kind[]) =>
  subjects.filter(({ topic }) => liked.every(each => each.topic !== topic));

const writtenIn = (lang: GuestLanguage, sentences: Wording[]) =>
  sentences.filter(sentence => lang in sentence);

const join = (sentences: Wording[], lang: GuestLanguage) =>
  sentences.map(sentence => sentence[lang]).join(lang === 'ja' || lang === 'zh-Hant' ? '' : ' ');
