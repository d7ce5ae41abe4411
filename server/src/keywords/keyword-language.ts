import type { Spelling } from '@shopbell/shared/api/keywords';
import type { TextLanguage } from '@shopbell/shared/languages';
import { detectLanguage } from '../common/language/detect-language';

/** The writing systems that Unicode knows under other names. */
const unicodeScripts: Record<string, string[]> = {
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
  Hans: ['Hani'],
  Hant: ['Hani'],
};

function scriptsOf(lang: TextLanguage): string[] {
  const { script = 'Latn' } = new Intl.Locale(lang).maximize();
  return unicodeScripts[script] ?? [script];
}

const isWrittenIn = (scripts: string[], text: string) =>
  new RegExp(`^[\\P{L}${scripts.map(name => `\\p{scx=${name}}`).join('')}]*$`, 'u').test(text);

/** Latin letters pass in any language, for brands and the likes of "Wi-Fi". */
export const isInItsScript = ({ lang, text }: Spelling): boolean =>
  isWrittenIn(['Latn', ...scriptsOf(lang)], text);

/** Goes by script: on two words the detector errs, and takes "postres caseros" for Catalan. */
export function presumeLanguage(text: string, shopLanguage: TextLanguage): TextLanguage {
  const scripts = scriptsOf(shopLanguage);
  if (isWrittenIn(scripts, text)) return shopLanguage;
  if (isWrittenIn(['Latn'], text)) return 'en';
  return isInItsScript({ lang: shopLanguage, text })
    ? shopLanguage
    : detectLanguage(text, shopLanguage);
}
