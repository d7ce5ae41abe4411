import { baseLanguage } from '@shopbell/shared/languages';
import {
  AMENITY,
  commonOfferPhrases,
  NEGATION,
  offerKinds,
  offerPhrases,
  type OfferKind,
} from './offer-phrases';
import { blankOut, sentencesOf, type Check } from './text-rules';

interface Mention {
  kind: OfferKind;
  sentence: string;
  negated: boolean;
}

const NEAR_AN_AMENITY = new RegExp(
  `(\\p{L}{1,12} ?)?(${AMENITY.source})\\p{L}{0,6}( \\p{L}{1,12}){0,2}`,
  'gu',
);

function findMentions(text: string, languages: string[]): Mention[] {
  const phrases = languages.map(language => offerPhrases[language] ?? commonOfferPhrases);
  return sentencesOf(text).flatMap(sentence => {
    const plain = sentence.normalize('NFKC').toLowerCase();
    const mentions = (kind: OfferKind) => {
      const searched = kind === 'gift' ? plain.replace(NEAR_AN_AMENITY, '/') : plain;
      return phrases.some(byKind => byKind[kind].some(phrase => phrase.test(searched)));
    };
    return offerKinds
      .filter(mentions)
      .map(kind => ({ kind, sentence, negated: NEGATION.test(plain) }));
  });
}

/**
 * A refund, a discount or a gift may be named only if the owner named that kind, in any language.
 * An owner's "we give no refunds" lets the text say so, and does not let it promise one.
 */
export const offer: Check = (text, { lang, names, supplied }) => {
  const language = baseLanguage(lang);
  const ownersWords = blankOut(supplied.join('\n'), names);
  const allowed = findMentions(ownersWords, [language, ...Object.keys(offerPhrases)]);
  return findMentions(blankOut(text, names), [language, 'en']).find(
    ({ kind, negated }) => !allowed.some(it => it.kind === kind && (negated || !it.negated)),
  )?.sentence;
};
