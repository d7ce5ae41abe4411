import type { Voice } from '@shopbell/shared/api/voice';
import type { TextLanguage } from '@shopbell/shared/languages';

export const tones: Record<Voice['tone'], string> = {
  friendly: 'Sound friendly and relaxed, like an owner talking to a regular.',
  polite: 'Sound warm and polite, like an owner seeing a guest to the door.',
  formal: 'Sound formal and composed. Use the formal form of address and no exclamation marks.',
};

export const registers: Partial<Record<TextLanguage, string>> = {
  ja: 'Whatever the tone, use the polite です・ます Japanese of a shop speaking to お客様.',
  ko: 'Whatever the tone, use polite Korean (합니다 or 해요 endings).',
  'zh-Hans': 'Use Simplified characters only.',
  'zh-Hant': 'Use Traditional characters only.',
};
