import { countBytes } from '@shopbell/shared/text';
import { similarity } from './near-copy';
import { sentencesOf, type Check } from './text-rules';

/** In bytes, which say about as much in any script. Fewer make a fair quotation. */
const LONGEST_QUOTE = 80;
const ECHO_SIMILARITY = 0.5;

/** A weak model hands the review back, copied or lightly reworded, instead of answering it. */
export const echo: Check = (text, { quotable = '' }) => {
  if (countBytes(quotable) <= LONGEST_QUOTE) return undefined;
  if (similarity(text, quotable) > ECHO_SIMILARITY) return sentencesOf(text)[0];
  return sentencesOf(quotable).find(
    sentence => countBytes(sentence) > LONGEST_QUOTE && text.includes(sentence),
  );
};
