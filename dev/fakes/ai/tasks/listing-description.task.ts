import type { Localized } from '@shopbell/shared/languages';
import type { DescriptionData } from '../../../../server/src/listing/fields/description-prompt';
import type { FakeTask } from '../fake-task';
import { joinSentences } from '../phrasebook';

const sentences: Localized<(name: string, known: string[]) => string[]> = {
  ja: (name, known) => [
    `${name}は、地元の皆さまにも旅の方にも気軽に立ち寄っていただけるお店です。`,
    known.length > 0 ? `${known.join('や')}をお探しの方は、ぜひ一度お試しください。` : '',
    '初めての方やお一人さまも、スタッフが丁寧にご案内します。皆さまのお越しをお待ちしております。',
  ],
  en: (name, known) => [
    `${name} is a neighbourhood place where locals and visitors feel equally at home.`,
    known.length > 0 ? `People come to us for ${known.join(' and ')}.` : '',
    'If it is your first time, our team is glad to help you choose. We look forward to seeing you.',
  ],
  es: (name, known) => [
    `${name} es un negocio de barrio en el que vecinos y visitantes se sienten como en casa.`,
    known.length > 0 ? `Ven a vernos si buscas ${known.join(' o ')}.` : '',
    'Si es tu primera vez, nuestro equipo te ayudará a elegir con mucho gusto. Te esperamos.',
  ],
};

export const task: FakeTask<DescriptionData> = {
  name: 'listing_description',
  answer: ({ data: { language, shop, keywords } }) =>
    joinSentences(sentences[language](shop.name, keywords.slice(0, 2)), language),
};
