import { useTranslation } from 'react-i18next';
import type { Freshness } from '@shopbell/shared/api/analytics';
import { Notice } from '../../components/Notice';
import type { FigureSync } from '../../hooks/analytics/useFreshFigures';
import { useFormats } from '../../hooks/useFormats';
import { OnlineButton } from '../common/OnlineButton';
import type { Reading } from '../common/Unloaded';

/** Says that the figures on screen could not be updated, and how old they are. */
export function RefreshFailure({ sync, query }: { sync: FigureSync; query: Reading<Freshness> }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!sync.failed && !query.error) return null;
  const syncedAt = query.data?.syncedAt;
  return (
    <Notice
      mood="caution"
      title={t('analytics.stale.title')}
      message={
        syncedAt
          ? t('analytics.stale.dated', { time: formats.dateTime(syncedAt) })
          : t('analytics.stale.undated')
      }
    >
      <OnlineButton
        label={t('common.retry')}
        variant="secondary"
        size="small"
        busy={sync.busy}
        onPress={() => void sync.refresh()}
      />
    </Notice>
  );
}
