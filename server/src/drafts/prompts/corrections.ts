import type { Prompt } from '../../integrations/ai/prompt';
import { isAboutKeywords, type CheckName, type Failure } from '../checks/check-text';

const corrections: Record<CheckName, string> = {
  offer: 'It spoke of a refund, a discount, a gift or something free. Do not mention any.',
  link: 'It had a web address that the owner did not supply. Leave it out.',
  emailAddress: 'It had an e-mail address that the owner did not supply. Leave it out.',
  phoneNumber: 'It had a phone number that the owner did not supply. Leave it out.',
  price: 'It had a price that the owner did not supply. Name no amount of money.',
  percentage: 'It had a percentage that the owner did not supply. Leave it out.',
  tooManyKeywords:
    'It used keywords more often than allowed. Refer to those things in other words.',
  switchedOffKeyword: 'It used a phrase that is not allowed. Leave it out.',
  foreignKeyword: 'It used a keyword in another language’s spelling. Leave it out.',
  avoidedWord: 'It used a word that the owner never wants. Say it differently.',
  tooLong: 'It was far too long. Write a few sentences only.',
  preamble: 'It had an introduction, a label or a note. Give nothing but the text to publish.',
  markdown: 'It had Markdown. Write plain sentences, without asterisks, headings or lists.',
  placeholder: 'It had a placeholder. Use no brackets or blanks, and omit what you do not know.',
  wrongLanguage: 'Some or all of it was in the wrong language. Use only the language asked for.',
  echo: 'It repeated the review. Speak as the owner, in your own words.',
  loop: 'It said the same sentence twice. Say each thing once.',
  cutOff: 'It stopped in mid-sentence. Write less, and finish the last sentence.',
};

const NAME_NOTHING = 'This time use no keyword at all, and name no product, service or place.';

function amend(prompt: Prompt, data: object, remarks: string[]): Prompt {
  return {
    ...prompt,
    data: { ...prompt.data, ...data },
    reminder: [...remarks, prompt.reminder].join('\n'),
  };
}

/** The same prompt, with the reasons why its last answer was refused. */
export function withCorrections(prompt: Prompt, failures: Failure[], isLastTry: boolean): Prompt {
  return amend(prompt, { rejectedWords: failures.map(({ found }) => found) }, [
    'Your last attempt was rejected, for the words in `rejectedWords`. Write a new one.',
    ...failures.map(({ check }) => `- ${corrections[check]}`),
    ...(isLastTry && failures.some(isAboutKeywords) ? [NAME_NOTHING] : []),
  ]);
}

export function withFreshWording(prompt: Prompt, tooSimilarTo: string): Prompt {
  return amend(prompt, { tooSimilarTo }, [
    'Your last attempt was nearly the same as `tooSimilarTo`, which is already published. Write a new one with another opening, another order and other words.',
  ]);
}
