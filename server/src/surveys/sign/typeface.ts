import { signUnprintable } from '@shopbell/shared/api/surveys';
import { AppError } from '../../common/app-error';
import { fontFileFor, withAccentsJoined } from '../../common/bundled-font';

export type Weight = Parameters<typeof fontFileFor>[1];

interface Run {
  font: string;
  text: string;
}

/** Zero-width spaces, and the choice between ♥ in colour and in ink. A kanji's variant is not one. */
const INKLESS = /\u200b|\u2060|\ufe0e|\ufe0f/g;

const graphemes = new Intl.Segmenter();

function assertPrintable(text: string, weight: Weight): void {
  const lacking = Array.from(graphemes.segment(text), ({ segment }) => segment).filter(
    grapheme => ![...grapheme.replace(INKLESS, '')].every(part => fontFileFor(part, weight)),
  );
  if (lacking.length > 0) throw new AppError(signUnprintable([...new Set(lacking)].join(' ')));
}

/** Splits text by the font file that draws it. Refuses what none does, such as emoji. */
export function toRuns(typed: string, weight: Weight): Run[] {
  const text = withAccentsJoined(typed);
  assertPrintable(text, weight);
  const runs: Run[] = [];
  for (const character of text) {
    const font = fontFileFor(character, weight);
    if (!font) continue;
    const last = runs.at(-1);
    if (last?.font === font) last.text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}
