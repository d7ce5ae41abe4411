import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InviteState } from '@shopbell/shared/api/invites';
import { Badge } from '../../components/Badge';
import type { Mood } from '../../components/moods';
import { OnlineButton } from '../common/OnlineButton';

const moodOf: Record<InviteState, Mood> = { sent: 'brand', unsent: 'danger', expired: 'caution' };

interface Props {
  state: InviteState | null;
  resending: boolean;
  onResend: () => void;
}

export function InviteStatus({ state, resending, onResend }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {state && (
        <View>
          <Badge mood={moodOf[state]} label={t(`invites.states.${state}`)} />
        </View>
      )}
      <OnlineButton
        variant="quiet"
        size="small"
        label={t('invites.resend')}
        disabled={resending}
        onPress={onResend}
        className="-ml-4"
      />
    </View>
  );
}
