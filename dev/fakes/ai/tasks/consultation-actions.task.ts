import type { ActionsData } from '../../../../server/src/consultation/consultation.prompts';
import type { FakeTask } from '../fake-task';

const WAITING = /返信を待って|waiting for a reply|esperan respuesta/;

const actions = [
  {
    screen: 'reviews',
    ja: '口コミに返信する',
    en: 'Answer the waiting reviews',
    es: 'Responder a las reseñas pendientes',
  },
  {
    screen: 'surveys',
    ja: 'QRコードを置く',
    en: 'Put a QR sign by the till',
    es: 'Poner un cartel con QR junto a la caja',
  },
  {
    screen: 'newPost',
    ja: 'おすすめを投稿する',
    en: 'Post this week’s news',
    es: 'Publicar las novedades de la semana',
  },
] as const;

export const task: FakeTask<ActionsData> = {
  name: 'consultation_actions',
  answer: ({ data: { screens, answer, language } }) => ({
    actions: actions
      .filter(({ screen }) => screens.includes(screen))
      .filter(({ screen }) => screen !== 'reviews' || WAITING.test(answer))
      .map(action => ({ title: action[language], screen: action.screen })),
  }),
};
