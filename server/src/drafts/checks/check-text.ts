import { echo } from './echo';
import { cutOff, loop, markdown, placeholder, preamble, tooLong } from './form';
import { wrongLanguage } from './language';
import { offer } from './offers';
import { emailAddress, link, percentage, phoneNumber, price } from './particulars';
import type { TextRules } from './text-rules';
import { avoidedWord, foreignKeyword, switchedOffKeyword, tooManyKeywords } from './wording';

const keywordChecks = { tooManyKeywords, switchedOffKeyword, foreignKeyword };

// The gravest first, because a person is told of only one.
const checks = {
  offer,
  link,
  emailAddress,
  phoneNumber,
  price,
  percentage,
  ...keywordChecks,
  avoidedWord,
  tooLong,
  preamble,
  markdown,
  placeholder,
  wrongLanguage,
  echo,
  loop,
  cutOff,
};

export type CheckName = keyof typeof checks;

export interface Failure {
  check: CheckName;
  /** The words at fault. */
  found: string;
}

export const isAboutKeywords = ({ check }: Failure): boolean => check in keywordChecks;

/** Every way in which the AI's text is unfit to publish. */
export function checkText(text: string, rules: TextRules): Failure[] {
  return (Object.keys(checks) as CheckName[]).flatMap(check => {
    const found = checks[check](text, rules);
    return found === undefined ? [] : [{ check, found }];
  });
}
