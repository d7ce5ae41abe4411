import { fontFileFor } from '../../common/bundled-font';

export type Weight = Parameters<typeof fontFileFor>[1];

interface Run {
  font: string;
  text: string;
}

/** Splits text by the font file that draws it, leaving out what none does, such as emoji. */
export function toRuns(text: string, weight: Weight): Run[] {
  const runs: Run[] = [];
  for (const character of text.normalize()) {
    const font = fontFileFor(character, weight);
    if (!font) continue;
    const last = runs.at(-1);
    if (last?.font === font) last.text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}
