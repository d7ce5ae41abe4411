import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ReviewAnalytics } from '@shopbell/shared/api/analytics';
import { DAY, HOUR, MINUTE, SECOND } from '@shopbell/shared/durations';
import { FigureRow } from '../../../components/charts/FigureRow';
import { Panel } from '../../../components/charts/Panel';
import { useFormats } from '../../../hooks/useFormats';
import { NO_FIGURE } from '../../../utils/format';

export function ReplyRecord({ reviews }: { reviews: ReviewAnalytics }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { answered, percent, medianSeconds } = reviews.replies;
  const rate = percent === null ? NO_FIGURE : formats.percent(percent);
  const wait = medianSeconds === null ? NO_FIGURE : describeWait(medianSeconds * SECOND, t);
  return (
    <Panel
      title={t('analytics.replies.title')}
      detail={t('analytics.replies.detail', { answered, total: reviews.count })}
    >
      <FigureRow
        figures={[
          { label: t('analytics.replies.rate'), value: rate },
          { label: t('analytics.replies.median'), value: wait },
        ]}
      />
    </Panel>
  );
}

function describeWait(wait: number, t: TFunction): string {
  const inUnits = (unit: number) => ({ count: Math.max(1, Math.round(wait / unit)) });
  if (wait < HOUR) return t('analytics.replies.minutes', inUnits(MINUTE));
  if (wait < 2 * DAY) return t('analytics.replies.hours', inUnits(HOUR));
  return t('analytics.replies.days', inUnits(DAY));
}
