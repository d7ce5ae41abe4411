import { reviewTopics, type ReviewTopic } from '@shopbell/shared/api/reviews';
import type { Localized } from '@shopbell/shared/languages';
import type { KnownTexts } from './known-texts';

interface Reading {
  praised: ReviewTopic[];
  criticised: ReviewTopic[];
  complaint?: Localized;
}

const topicWords: Record<ReviewTopic, RegExp> = {
  quality:
    /美味|おいし|まず[いか]|スープ|麺|料理|delicious|tast[ey]|food|broth|coffee|delicios|comida|rico|délicieu|bouillon|lecker|essen|buon|맛|好吃|[难難]吃|อร่อย|enak|вкусн|lezzet/,
  service:
    /接客|店員|スタッフ|態度|staff|service|waiter|rude|servicio|personal|camarer|accueil|serveu|personnel|직원|친절|服[务務]|บริการ|pelayan|персонал/,
  waiting:
    /待[ちたつっ]|行列|\bwait(ed|ing)?\b|queue|slow|espera|attente|warte|attesa|대기|排[队隊]/,
  price:
    /値段|価格|コスパ|price|expensive|precio|\bcaro|prix|preis|teuer|prezz|가격|[价價]格|harga|цен[аы]/,
  cleanliness:
    /清潔|汚|髪の毛|虫|ゴキブリ|clean|dirty|a hair\b|cockroach|limpi|sucio|un pelo|propre|cheveu|sauber|schmutz|pulit|sporc|깨끗|머리카락|[干乾][净淨]|สะอาด|bersih|kotor|чист|грязн|temiz/,
  atmosphere:
    /雰囲気|うるさ|atmosphere|co[sz]y|nois|ambiente|ruido|ambiance|bruyant|분위기|[环環]境/,
  location:
    /立地|駅|location|station|ubicaci|emplacement|\blage\b|posizione|위치|位置|lokasi|располож/,
  facilities: /設備|トイレ|駐車|wi-?fi|toilet|parking|baño|aseo|시설|[设設]施|fasilitas/,
  booking: /予約|booking|r[eé]serv|prenota|예약|[预預][约約]|[订訂]位|брон/,
};

const GRIEVANCE =
  /髪の毛|ゴキブリ|虫が|食中毒|まず[いか]|ぬる[いか]|冷めて|汚[いかれ]|態度が悪|待たされ|最悪|残念|二度と|a hair\b|hair in|cockroach|poisoning|\b(sick|rude|dirty|terrible|awful|worst|overpriced|overcharged)\b|was cold|disappoint|never again|too (long|slow|salty|noisy)|un pelo\b|cucaracha|sucio|maleducad|estaba fr[ií]|pésim|decepci|cheveu dans|cafard|impoli|était froid|déçu|trop long|haar in|schmutzig|unfreundlich|enttäusch|sporc[oa]|scortese|delus|머리카락|불친절|실망|[头頭][发髮]|蟑螂|[难難]吃|失望|สกปรก|แย่|kotor|kecewa|грязн|ужасн|хамств|kirli|berbat/;

const topicsIn = (clauses: string[]) =>
  reviewTopics.filter(topic => clauses.some(clause => topicWords[topic].test(clause)));

function guess(stars: number, text: string): Reading {
  const clauses = text
    .toLowerCase()
    .split(/[.,;!?。、，！\n]|けど|ですが|\b(?:but|pero|mais|aber)\b/);
  const unhappy = stars <= 2 ? clauses : clauses.filter(clause => GRIEVANCE.test(clause));
  const criticised = topicsIn(unhappy);
  const praised = topicsIn(clauses).filter(topic => stars >= 4 && !criticised.includes(topic));
  if (unhappy.length === 0) return { praised, criticised };
  const complaint = {
    ja: 'お客様が不満を述べています。',
    en: 'The reviewer describes something that went wrong.',
    es: 'La reseña describe algo que salió mal.',
  };
  return { praised, criticised, complaint };
}

/** What the fake was told about a review, or else a guess from its stars and a few telling words. */
export function readReview(review: { stars: number; text: string }, texts: KnownTexts): Reading {
  const parts = texts.split(review.text).filter(({ wording }) => /\p{L}/u.test(wording));
  const known = parts.flatMap(part => part.known ?? []);
  if (known.length === 0 || known.length < parts.length) return guess(review.stars, review.text);
  return {
    praised: known.flatMap(({ praised = [] }) => praised),
    criticised: known.flatMap(({ criticised = [] }) => criticised),
    complaint: known.find(({ complaint }) => complaint)?.complaint,
  };
}
