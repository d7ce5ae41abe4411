import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

export type Weight = 400 | 700;

interface Run {
  font: string;
  text: string;
}

const PACKAGE = '@fontsource/noto-sans-jp';
const packages = createRequire(import.meta.url);

const fileOf = (slice: string, weight: Weight) =>
  packages.resolve(`${PACKAGE}/files/noto-sans-jp-${slice}-${weight}-normal.woff`);

// The package's one whole Japanese file lacks characters that names use, such as 髙 and 﨑.
function indexSlices(): Map<string, string> {
  const names = Object.keys(packages(`${PACKAGE}/unicode.json`) as object);
  return new Map(
    names.flatMap(name => {
      const slice = name.replace(/[[\]]/g, '');
      const { characterSet } = openSync(fileOf(slice, 400)) as Font;
      return characterSet.map(code => [String.fromCodePoint(code), slice] as const);
    }),
  );
}

let sliceByCharacter: Map<string, string> | undefined;

/** Splits text by the font file that draws it, leaving out what none does, such as emoji. */
export function toRuns(text: string, weight: Weight): Run[] {
  sliceByCharacter ??= indexSlices();
  const runs: Run[] = [];
  for (const character of text.normalize()) {
    const slice = sliceByCharacter.get(character);
    if (!slice) continue;
    const font = fileOf(slice, weight);
    const last = runs.at(-1);
    if (last?.font === font) last.text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}
