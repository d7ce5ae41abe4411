import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';

/** Asks before a screen with unsaved changes is left. */
export function UnsavedGuard({ when, onDiscard }: { when: boolean; onDiscard?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      destructive
      onConfirm={() => {
        onDiscard?.();
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
