import { detectLanguage } from '../../../../server/src/common/language/detect-language';
import { findPhrases, sentencesOf } from '../../../../server/src/drafts/checks/text-rules';
import type { FakeTask } from '../fake-task';
import type { KnownTexts } from '../known-texts';
import { joinSentences, phrasebooks, say, type Line, type LineKind } from '../phrasebook';
import { phrasebook as english } from '../phrasebooks/en';
import { plainThanks } from '../plain-thanks';
import { readBrief, type Brief, type Material } from '../read-brief';
import { readReview } from '../read-review';

const turns = new Map<string, number>();

const bookFor = ({ language }: Brief) =>
  phrasebooks.find(book => book.language === language) ?? english;

const lines = (...kinds: (LineKind | false)[]): Line[] =>
  kinds.flatMap(kind => (kind ? { kind } : []));

function outline(brief: Brief, known: KnownTexts): Line[] {
  const { praised, criticised, complaint } = readReview(brief.review, known);
  const praise = praised.slice(0, 1).map((topic): Line => ({ kind: 'praised', topic }));
  const apology: Line[] = [{ kind: 'sorry', topic: criticised[0] }, { kind: 'promise' }];
  const keywords = brief.keywords.map((keyword, variant): Line => ({
    kind: 'keyword',
    keyword,
    variant,
  }));
  const opening = lines(brief.review.text ? 'opening' : 'rating', brief.isLate && 'late');
  const roomy = brief.length !== 'short';
  const warm = (brief.length === 'long' || brief.tooSimilarTo !== undefined) && 'warm';
  const ending = (kind: LineKind) => lines(warm, brief.tone === 'formal' ? 'formal' : kind);
  const body = {
    thanks: [...praise, ...lines(roomy && 'glad'), ...keywords, ...ending('closing')],
    mixed: [...praise, ...apology, ...ending('hope')],
    apology: [...apology, ...ending('hope')],
    thanksForRating: [...keywords, ...ending('closing')],
    regretForRating: [...lines('sorry'), ...ending('hope')],
  };
  return [...opening, ...body[complaint && brief.approach === 'thanks' ? 'mixed' : brief.approach]];
}

/** Counts through every combination of wordings, so that none comes back before the rest. */
function vary(plan: Line[], brief: Brief): Line[] {
  const series = `${brief.shop.name} ${brief.language} ${brief.approach}`;
  let turn = turns.get(series) ?? 0;
  turns.set(series, turn + 1);
  let shift = 0;
  return plan.map(line => {
    if (line.variant !== undefined) return line;
    const choices = bookFor(brief).lines[line.kind].length;
    shift += turn % choices;
    turn = Math.floor(turn / choices);
    return { ...line, variant: shift % choices };
  });
}

/** Says a line, and remembers it in every language so that it can be translated later. */
function utter(line: Line, brief: Brief, known: KnownTexts): string {
  const spellings = known.find(line.keyword ?? '')?.translations;
  const inEachLanguage = phrasebooks.map((book): [string, string] => {
    const keyword = book === bookFor(brief) ? undefined : spellings?.[book.language];
    return [book.language, say(book, { ...line, keyword: keyword ?? line.keyword })];
  });
  known.add({ translations: Object.fromEntries(inEachLanguage) });
  return say(bookFor(brief), line);
}

function compose(brief: Brief, known: KnownTexts): string[] {
  const sentences = vary(outline(brief, known), brief)
    .map(line => utter(line, brief, known))
    .filter(sentence => findPhrases(sentence, brief.doNotUse).length === 0);
  const greeting = `${utter({ kind: 'greeting' }, brief, known)}\n`;
  return brief.mayUseName ? [greeting, ...sentences] : sentences;
}

function takeApart(draft: string, known: KnownTexts): string[] {
  return known
    .split(draft)
    .flatMap(({ wording }) => sentencesOf(wording))
    .map(sentence => (draft.includes(`${sentence}\n`) ? `${sentence}\n` : sentence));
}

/** The fake can repeat a request that is in the reply's language, and translate only one. */
function obey(request: string, brief: Brief, known: KnownTexts): string {
  if (/terra[csz]|テラス/i.test(request)) return utter({ kind: 'terrace' }, brief, known);
  if (detectLanguage(request, 'en') !== brief.language)
    return utter({ kind: 'warm' }, brief, known);
  const words = request
    .replace(
      /^(say|add|mention|di|añade|menciona) (that |que )?|(こと)?[とを](伝え|書い|加え).*$/i,
      '',
    )
    .replace(/[.。]$/, '');
  return words.charAt(0).toUpperCase() + words.slice(1) + (brief.language === 'ja' ? '。' : '.');
}

function rewrite(sentences: string[], brief: Brief, known: KnownTexts): string[] {
  const allButLast = sentences.slice(0, Math.max(1, sentences.length - 1));
  switch (brief.rewrite) {
    case 'shorter':
      return sentences.slice(
        0,
        Math.max(brief.mayUseName ? 2 : 1, Math.ceil(sentences.length / 2)),
      );
    case 'warmer':
      return [...sentences, utter({ kind: 'warm' }, brief, known)];
    case 'formal':
      return [...allButLast, utter({ kind: 'formal' }, brief, known)];
    case undefined:
      return sentences;
  }
}

function thankPlainly(thanks: string, known: KnownTexts): string {
  const openings = phrasebooks.map((book): [string, string] => [
    book.language,
    say(book, { kind: 'opening' }),
  ]);
  known.add({ translations: { ...Object.fromEntries(openings), ...plainThanks } });
  return thanks;
}

export const task: FakeTask<Material> = {
  name: 'review_reply',
  answer(request, { known }) {
    const brief = readBrief(request);
    const thanks = plainThanks[brief.language];
    if (thanks) return thankPlainly(thanks, known);
    const base = brief.draft ? takeApart(brief.draft, known) : compose(brief, known);
    const sentences = rewrite(base, brief, known);
    if (brief.ownerRequest) sentences.push(obey(brief.ownerRequest, brief, known));
    return joinSentences([...new Set(sentences)], brief.language);
  },
};
