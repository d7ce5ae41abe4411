import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import type { ErrorBody } from '@shopbell/shared/api/errors';
import { MAX_WRITTEN_ANSWER, starRatings } from '@shopbell/shared/api/surveys';
import { matchDisplayLanguage } from '@shopbell/shared/languages';
import { randomToken } from '../../common/security/tokens';
import { emblems } from '../looks/emblems';
import { looks } from '../looks/looks';
import type { GuestSurvey } from './guest-surveys.service';
import layoutSource from './layout.eta?raw';
import styles from './page.css?raw';
import questionsSource from './questions.eta?raw';
import thanksSource from './thanks.eta?raw';
import { pageWording } from './wording';

const eta = new Eta();
eta.loadTemplate('@layout', layoutSource);
eta.loadTemplate('@questions', questionsSource);
eta.loadTemplate('@thanks', thanksSource);

const headers = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

interface PageParts {
  title: string;
  survey?: GuestSurvey;
  template?: '@questions' | '@thanks';
}

/** Our own words are in the guest's language where we have it, and else in the survey's. */
function render(reply: FastifyReply, { title, survey, template }: PageParts, data = {}): string {
  const language =
    matchDisplayLanguage(reply.request.headers['accept-language'] ?? '') ??
    matchDisplayLanguage(survey?.language ?? '') ??
    'en';
  const industry = survey?.shop.industry ?? 'other';
  const dress = { styles, look: looks[industry], emblem: emblems[industry] };
  const words = pageWording[language];
  const content = template ? eta.render(template, { ...data, survey, words }) : '';
  void reply.headers(headers);
  return eta.render('@layout', { ...dress, language, title, survey, content });
}

/** Without the host, so that a guest stays on the one by which they came. */
export const pathOf = (survey: GuestSurvey) => new URL(survey.url).pathname;

/** After a refusal it shows what was `given` again. `visit` tells apart guests who answer alike. */
export function questionsPage(
  reply: FastifyReply,
  survey: GuestSurvey,
  attempt: { given: object; refusal?: ErrorBody } = { given: {} },
): string {
  const form = { action: `${pathOf(survey)}/form`, visit: randomToken() };
  return render(
    reply,
    { title: survey.title, survey, template: '@questions' },
    { ...form, ...attempt, starRatings, maxLength: MAX_WRITTEN_ANSWER },
  );
}

export const thanksPage = (reply: FastifyReply, survey: GuestSurvey, reviewUrl: string | null) =>
  render(reply, { title: survey.title, survey, template: '@thanks' }, { reviewUrl });

export const failurePage = (reply: FastifyReply, { message }: ErrorBody) =>
  render(reply, { title: message });
