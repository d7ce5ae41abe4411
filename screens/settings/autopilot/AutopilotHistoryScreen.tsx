import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Placard } from '../../../components/Placard';
import { useAutopilotHistory } from '../../../hooks/autopilot/useAutopilot';
import type { RoutedProps } from '../../../navigation/types';
import { PagedList } from '../../common/PagedList';
import { Screen } from '../../common/Screen';
import { SentReplyRow } from './SentReplyRow';

export function AutopilotHistoryScreen({ navigation }: RoutedProps<'AutopilotHistory'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('autopilot.history.title')}>
      <PagedList
        query={useAutopilotHistory()}
        row={reply => (
          <SentReplyRow
            reply={reply}
            onPress={() => navigation.navigate('Reply', { reviewId: reply.reviewId })}
          />
        )}
        empty={
          <Placard
            icon={ScrollText}
            title={t('autopilot.history.empty')}
            message={t('autopilot.history.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
