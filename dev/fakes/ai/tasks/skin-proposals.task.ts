import type { SkinProposalsData } from '../../../../server/src/skins/skins.prompts';
import type { FakeTask } from '../fake-task';

export const task: FakeTask<SkinProposalsData> = {
  name: 'skin_proposals',
  answer: ({ data: { language } }) => ({
    first: {
      name: { ja: '深緑', en: 'Forest', es: 'Bosque' }[language],
      subtitle: {
        ja: '街のお店と、ともに育つ',
        en: 'Growing with local shops',
        es: 'Crecemos con tu negocio',
      }[language],
      colors: { brand: '#1F6350', background: '#F1F6F0', text: '#16241F' },
    },
    second: {
      name: { ja: '茜空', en: 'Sunset', es: 'Atardecer' }[language],
      subtitle: {
        ja: 'お店の毎日に寄り添う',
        en: 'By your side every day',
        es: 'A tu lado cada día',
      }[language],
      colors: { brand: '#A23E1C', background: '#FBF3EC', text: '#2B1D17' },
    },
    third: {
      name: { ja: '京紫', en: 'Plum', es: 'Ciruela' }[language],
      subtitle: {
        ja: 'よいお店を、もっと近くに',
        en: 'Helping good shops get found',
        es: 'Para que te encuentren',
      }[language],
      colors: { brand: '#6B3480', background: '#F7F3F8', text: '#221A29' },
    },
  }),
};
