import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import type { TranslationData } from '../../../../server/src/drafts/prompts/translation-prompt';
import type { FakeTask } from '../fake-task';
import { joinSentences } from '../phrasebook';

const untranslated: Localized = {
  ja: '（デモ用のAIには、この文章の翻訳が用意されていません。原文をそのまま表示します。）',
  en: '(The stand-in AI has no translation of this text, so here is the original.)',
  es: '(La IA de demostración no tiene traducción de este texto, así que se muestra el original.)',
};

export const task: FakeTask<TranslationData> = {
  name: 'translation',
  answer({ data: { text, to } }, ai) {
    const parts = ai.known.split(text);
    const unknown = parts.flatMap(({ wording, known }) => (known?.translations[to] ? [] : wording));
    if (unknown.join('').length > text.length / 2) {
      return `${untranslated[matchDisplayLanguage(to) ?? 'en']}\n${text}`;
    }
    const sentences = parts.map(({ wording, known }) => known?.translations[to] ?? wording);
    return joinSentences(sentences, to);
  },
};
