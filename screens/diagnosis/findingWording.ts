import type { TFunction } from 'i18next';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { figureText } from '@shopbell/shared/diagnosis/findings';

export function findingName(t: TFunction, { check, keyword = '', reviews }: Finding): string {
  const subject = reviews ? t(`analytics.topics.${reviews.criticised}`) : keyword;
  return t(`diagnosis.checks.${check}.name`, { subject });
}

/** What was counted, and its figure. */
export const findingFact = (t: TFunction, { check, figure }: Finding) => ({
  label: t(`diagnosis.checks.${check}.figure`),
  value: figureText(check, figure),
});
