import type { Industry } from '@shopbell/shared/api/shops';
import type { Localized } from '@shopbell/shared/languages';

/** How an industry's signs and pages are dressed. White text is readable on each `ink`. */
export interface Look {
  ink: string;
  paper: string;
  canopy: 'curtain' | 'awning' | 'arc' | 'slant';
  headline: Localized;
}

const visit: Localized = {
  ja: '本日は\nいかがでしたか？',
  en: 'How was\nyour visit?',
  es: '¿Qué tal\ntu visita?',
};

export const looks: Record<Industry, Look> = {
  restaurant: {
    ink: '#962B22',
    paper: '#FBF4E8',
    canopy: 'curtain',
    headline: {
      ja: '本日のお食事は\nいかがでしたか？',
      en: 'How was\nyour meal?',
      es: '¿Qué tal\nhas comido?',
    },
  },
  izakaya: {
    ink: '#1F2F56',
    paper: '#F8F2E4',
    canopy: 'curtain',
    headline: {
      ja: '今宵のひとときは\nいかがでしたか？',
      en: 'How was\nyour evening?',
      es: '¿Qué tal\nla velada?',
    },
  },
  cafe: {
    ink: '#63402A',
    paper: '#FAF3E9',
    canopy: 'awning',
    headline: {
      ja: 'カフェでのひとときは\nいかがでしたか？',
      en: 'How was\nyour break?',
      es: '¿Qué tal\ntu pausa?',
    },
  },
  hair: {
    ink: '#2E2F38',
    paper: '#F5F2EE',
    canopy: 'slant',
    headline: {
      ja: '新しいスタイルは\nいかがですか？',
      en: 'How do you like\nyour new look?',
      es: '¿Qué te parece\ntu nuevo look?',
    },
  },
  nails: {
    ink: '#9A3A62',
    paper: '#FCF1F4',
    canopy: 'arc',
    headline: {
      ja: '本日の仕上がりは\nいかがですか？',
      en: 'How do you like\nthe result?',
      es: '¿Qué te parece\nel resultado?',
    },
  },
  massage: {
    ink: '#45634A',
    paper: '#F2F5EC',
    canopy: 'arc',
    headline: {
      ja: '本日の施術は\nいかがでしたか？',
      en: 'How was\nyour treatment?',
      es: '¿Qué tal\ntu sesión?',
    },
  },
  clinic: {
    ink: '#17657A',
    paper: '#EFF7F8',
    canopy: 'arc',
    headline: { ...visit, ja: '当院へのご意見を\nお聞かせください' },
  },
  retail: {
    ink: '#1F6350',
    paper: '#F7F5EA',
    canopy: 'awning',
    headline: {
      ja: '本日のお買い物は\nいかがでしたか？',
      en: 'Did you find what\nyou came for?',
      es: '¿Has encontrado\nlo que buscabas?',
    },
  },
  lodging: {
    ink: '#47386B',
    paper: '#F6F3F0',
    canopy: 'arc',
    headline: {
      ja: 'ご滞在は\nいかがでしたか？',
      en: 'How was\nyour stay?',
      es: '¿Qué tal\ntu estancia?',
    },
  },
  fitness: {
    ink: '#AE4210',
    paper: '#FBF4EE',
    canopy: 'slant',
    headline: {
      ja: '今日のトレーニングは\nいかがでしたか？',
      en: 'How was\nyour workout?',
      es: '¿Qué tal\nel entrenamiento?',
    },
  },
  other: { ink: '#2D4690', paper: '#F8F5EE', canopy: 'awning', headline: visit },
};
