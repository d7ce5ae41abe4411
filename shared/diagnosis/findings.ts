import { DEEPEST_RANK, type AioRun, type Check, type Finding } from '../api/diagnosis';
import type { Target } from '../api/todos';

export const checkTargets: Record<Check, Target> = {
  unanswered: 'reviews',
  replyRate: 'reviews',
  complaints: 'reviews',
  description: 'basicInfo',
  hours: 'basicInfo',
  phone: 'basicInfo',
  website: 'basicInfo',
  menu: 'menu',
  posts: 'newPost',
  rank: 'newPost',
  mentions: 'basicInfo',
};

/** Equal for findings about the same thing, whatever their figures. */
export const findingKey = ({ check, keyword, reviews }: Finding): string =>
  `${check}:${keyword ?? reviews?.criticised ?? ''}`;

/** Reads the same in every language. */
export function figureText(check: Check, figure: number | null): string {
  if (figure === null) return check === 'rank' ? `${DEEPEST_RANK}+` : '–';
  return check === 'replyRate' || check === 'mentions' ? `${figure}%` : String(figure);
}

/** In whole percent. Null where there was no answer to count. */
export function mentionPercent(measured?: Pick<AioRun, 'mentionRate'> | null): number | null {
  const rate = measured?.mentionRate ?? null;
  return rate === null ? null : Math.round(rate * 100);
}
