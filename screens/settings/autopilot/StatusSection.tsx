import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BACKFILL_PER_DAY,
  type Autopilot,
  type AutopilotStatus,
} from '@shopbell/shared/api/autopilot';
import { Badge } from '../../../components/Badge';
import { FactRow } from '../../../components/charts/FactRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { TitledSection } from '../../../components/TitledSection';
import { useFormats } from '../../../hooks/useFormats';
import { ConnectButton } from '../../link/ConnectButton';

const stateMoods = { off: 'neutral', running: 'positive', paused: 'caution' } as const;

interface Props {
  status: AutopilotStatus;
  settings: Autopilot;
}

export function StatusSection({ status, settings: { enabled, agreedAt, backfill } }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { state, pauseReason, backfillSentToday: sent } = status;
  const since = agreedAt && t('autopilot.status.since', { time: formats.dateTime(agreedAt) });
  return (
    <TitledSection
      title={t('autopilot.status.title')}
      detail={enabled && since ? since : undefined}
      aside={
        <View>
          <Badge label={t(`autopilot.status.states.${state}`)} mood={stateMoods[state]} />
        </View>
      }
    >
      {pauseReason && (
        <Notice mood="caution" message={t(`autopilot.status.paused.${pauseReason}`)}>
          {pauseReason !== 'ai_unavailable' && <ConnectButton variant="secondary" size="small" />}
        </Notice>
      )}
      <RowGroup>
        <View className="gap-3 py-4">
          <FactRow
            label={t('autopilot.status.sentToday')}
            value={formats.number(status.sentToday)}
          />
          <FactRow
            label={t('autopilot.status.remaining')}
            value={formats.number(status.backfillRemaining)}
            detail={
              backfill
                ? t('autopilot.status.backfillToday', { sent, limit: BACKFILL_PER_DAY })
                : t('autopilot.status.remainingDetail')
            }
          />
        </View>
        <ListRow
          icon={ScrollText}
          label={t('autopilot.history.title')}
          onPress={() => navigation.navigate('AutopilotHistory')}
        />
      </RowGroup>
    </TitledSection>
  );
}
