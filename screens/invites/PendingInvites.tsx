import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invite } from '@shopbell/shared/api/invites';
import { Card } from '../../components/Card';
import { Monogram } from '../../components/Monogram';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../components/overlays/useOverlay';
import { Text } from '../../components/Text';
import { useInviteAnswer, usePendingInvites } from '../../hooks/invites/usePendingInvites';
import { OnlineButton } from '../common/OnlineButton';
import { PermissionSummary } from '../staff/PermissionSummary';

export function PendingInvites() {
  return usePendingInvites().map(invite => <InviteCard key={invite.id} invite={invite} />);
}

function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const { kind, name, permissions } = invite;
  const { accept, decline, accepting, declining } = useInviteAnswer(invite);
  const [dialog, ask] = useOverlay();
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <Monogram name={name} />
        <View className="flex-1 justify-center gap-0.5">
          <Text weight="semibold">{t(`invites.offers.${kind}`, { name })}</Text>
          {kind === 'staff' ? (
            <PermissionSummary granted={permissions} />
          ) : (
            <Text variant="small" tone="muted">
              {t(`invites.terms.${kind}`)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-2">
        <OnlineButton
          variant="secondary"
          size="small"
          label={t('invites.decline.action')}
          busy={declining}
          disabled={accepting}
          onPress={ask}
          className="flex-1"
        />
        <OnlineButton
          size="small"
          label={t('invites.accept')}
          busy={accepting}
          disabled={declining}
          onPress={accept}
          className="flex-1"
        />
      </View>
      <ConfirmDialog
        {...dialog}
        title={t('invites.decline.title')}
        message={t('invites.decline.message', { name })}
        confirmLabel={t('invites.decline.action')}
        destructive
        onConfirm={decline}
      />
    </Card>
  );
}
