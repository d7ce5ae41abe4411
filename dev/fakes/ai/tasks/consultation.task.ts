import type { Localized } from '@shopbell/shared/languages';
import type { AnswerData } from '../../../../server/src/consultation/consultation.prompts';
import type { FakeTask } from '../fake-task';

type Part = (data: AnswerData) => Localized | undefined;

const month: Part = ({ language, facts: { figures, shop } }) => {
  const shown = figures?.thisMonthSoFar ?? figures?.allOfLastMonth;
  if (!shown) return undefined;
  const when = figures?.thisMonthSoFar
    ? { ja: '今月のここまで', en: 'this month so far', es: 'lo que va de mes' }
    : { ja: '先月', en: 'last month', es: 'todo el mes pasado' };
  const calls = shown.calls?.toLocaleString(language);
  const routes = shown.routeRequests?.toLocaleString(language);
  const sales = shown.estimatedSales?.toLocaleString(language, {
    style: 'currency',
    currency: shop.currency,
  });
  return {
    ja: `${when.ja}の数字です。\n\n- 電話 **${calls}件**\n- ルート検索 **${routes}件**\n- 推定売上 **${sales}**`,
    en: `Here are the figures for ${when.en}:\n\n- Calls: **${calls}**\n- Route requests: **${routes}**\n- Estimated sales: **${sales}**`,
    es: `Estas son las cifras de ${when.es}:\n\n- Llamadas: **${calls}**\n- Rutas: **${routes}**\n- Ventas estimadas: **${sales}**`,
  };
};

const rating: Part = ({
  language,
  facts: {
    rating: { average, reviewCount },
  },
}) => {
  const stars = average?.toLocaleString(language, { minimumFractionDigits: 1 });
  return stars
    ? {
        ja: `評価は **${stars}** で、口コミは${reviewCount}件です。すべてのお客様に口コミをお願いすると、評価が動きやすくなります。`,
        en: `Your rating is **${stars}**, and your review count is ${reviewCount}. Asking every guest for a review is the surest way to move it.`,
        es: `Tu valoración es de **${stars}** y tus reseñas suman ${reviewCount}. Pedir una reseña a cada cliente es la mejor forma de moverla.`,
      }
    : {
        ja: '口コミはまだありません。まずはお客様に口コミをお願いしましょう。',
        en: 'You have no reviews yet. Start by asking your guests for one.',
        es: 'Aún no tienes reseñas. Empieza por pedírselas a tus clientes.',
      };
};

const waiting: Part = ({ facts: { reviews } }) => {
  const count = reviews?.recentUnanswered;
  if (!count) return undefined;
  return {
    ja: `返信を待っている口コミが **${count}件** あります。まずはそこから始めましょう。`,
    en: `Start with the reviews that are waiting for a reply: you have **${count}**.`,
    es: `Empieza por las reseñas que esperan respuesta: tienes **${count}**.`,
  };
};

function partsFor(question: string): Part[] {
  if (/rating|star|評価|星|valoraci|estrella/i.test(question)) return [rating, waiting];
  if (/should|次に|deber/i.test(question)) return [waiting, rating, month];
  return [month, rating, waiting];
}

export const task: FakeTask<AnswerData> = {
  name: 'consultation',
  answer: ({ data }) =>
    partsFor(data.question)
      .flatMap(part => part(data)?.[data.language] ?? [])
      .join('\n\n'),
};
