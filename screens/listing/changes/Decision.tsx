import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { useChangeDecision } from '../../../hooks/listing/useChangeDecision';
import { OnlineButton } from '../../common/OnlineButton';

export function Decision({ changeId }: { changeId: string }) {
  const { t } = useTranslation();
  const [dialog, ask] = useOverlay();
  const revert = useChangeDecision('revert');
  const accept = useChangeDecision('accept');
  return (
    <View className="flex-row gap-2">
      <OnlineButton
        label={t('listing.changes.accept')}
        variant="secondary"
        busy={accept.busy}
        disabled={revert.busy}
        onPress={ask}
        className="flex-1"
      />
      <OnlineButton
        label={t('listing.changes.revert')}
        busy={revert.busy}
        disabled={accept.busy}
        onPress={() => revert.run({ changeId })}
        className="flex-1"
      />
      <ConfirmDialog
        {...dialog}
        title={t('listing.changes.acceptQuestion')}
        message={t('listing.changes.acceptMessage')}
        confirmLabel={t('listing.changes.acceptConfirm')}
        onConfirm={() => accept.run({ changeId })}
      />
    </View>
  );
}
