import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { AioRun, KeywordStanding } from '@shopbell/shared/api/diagnosis';
import { useStartRun } from '../../hooks/diagnosis/useDiagnosis';
import { OnlineButton } from '../common/OnlineButton';

export function RunButton({ standing, left }: { standing: KeywordStanding<AioRun>; left: number }) {
  const { t } = useTranslation();
  const start = useStartRun();
  const { keywordId, latest, attempt } = standing;
  const isFree = latest === null;
  return (
    <OnlineButton
      label={t(isFree ? 'diagnosis.aio.runFree' : 'diagnosis.aio.run')}
      icon={RefreshCw}
      variant="accent"
      size="small"
      busy={start.busy || attempt === 'running'}
      disabled={!isFree && left === 0}
      onPress={() => start.run({ keywordId })}
    />
  );
}
