import type { SurveyInput } from '@shopbell/shared/api/surveys';
import type { Localized } from '@shopbell/shared/languages';
import type { SurveyData } from '../../../../server/src/surveys/surveys.prompts';
import type { FakeTask } from '../fake-task';

export const cannedSurveys: Localized<SurveyInput> = {
  ja: {
    title: 'ご来店アンケート',
    questions: [
      { type: 'stars', label: '本日の満足度を教えてください', options: [] },
      {
        type: 'multi',
        label: '良かった点はどこですか？',
        options: ['品質', '接客', '雰囲気', '価格'],
      },
      {
        type: 'single',
        label: '当店を何で知りましたか？',
        options: ['Googleマップ', '知人の紹介', 'SNS', '通りがかり'],
      },
      { type: 'text', label: '印象に残ったことを教えてください', options: [] },
    ],
  },
  en: {
    title: 'About your visit',
    questions: [
      { type: 'stars', label: 'How was your visit overall?', options: [] },
      {
        type: 'multi',
        label: 'What did you like?',
        options: ['Quality', 'Service', 'Atmosphere', 'Price'],
      },
      {
        type: 'single',
        label: 'How did you find us?',
        options: ['Google Maps', 'A friend', 'Social media', 'Walking past'],
      },
      { type: 'text', label: 'What will you remember?', options: [] },
    ],
  },
  es: {
    title: 'Sobre tu visita',
    questions: [
      { type: 'stars', label: '¿Cómo valoras tu visita?', options: [] },
      {
        type: 'multi',
        label: '¿Qué te ha gustado?',
        options: ['La calidad', 'El trato', 'El ambiente', 'El precio'],
      },
      {
        type: 'single',
        label: '¿Cómo nos conociste?',
        options: ['Google Maps', 'Por una recomendación', 'Redes sociales', 'Al pasar por delante'],
      },
      { type: 'text', label: '¿Con qué te quedas de tu visita?', options: [] },
    ],
  },
};

const aboutFocus: Localized<(focus: string) => string> = {
  ja: focus => `「${focus}」はいかがでしたか？`,
  en: focus => `How would you rate this: ${focus}?`,
  es: focus => `¿Cómo valoras esto: ${focus}?`,
};

export const task: FakeTask<SurveyData> = {
  name: 'survey',
  answer({ data: { language, focus } }) {
    const { title, questions } = cannedSurveys[language];
    if (!focus) return { title, questions };
    const label = aboutFocus[language](focus);
    return { title, questions: questions.toSpliced(-1, 0, { type: 'stars', label, options: [] }) };
  },
};
