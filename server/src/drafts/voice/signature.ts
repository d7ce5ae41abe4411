export function unsigned(text: string, signature: string): string {
  const whole = text.trim();
  const signOff = `\n${signature}`;
  return whole.endsWith(signOff) ? whole.slice(0, -signOff.length).trimEnd() : whole;
}

/** Code signs, so that the signature is always there, once, and exactly as the owner typed it. */
export const signed = (text: string, signature: string): string =>
  `${unsigned(text, signature)}\n\n${signature}`.trimEnd();

const LETTER_ENDING = /(?<=\S)\s*\n[^\n.!?。！？]{1,30}[,，、]\s*\n[^\n.!?。！？]{1,40}$/u;

/** Drops a "Best regards," and the name that the model made up to go under it. */
export const withoutLetterEnding = (answer: string): string => answer.replace(LETTER_ENDING, '');
