import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../../components/overlays/DiscardDialog';
import { useUnsavedForm } from '../../hooks/useUnsavedForm';

/** Asks before a screen with unsaved changes is left. */
export function UnsavedGuard({ when, onDiscard }: { when: boolean; onDiscard?: () => void }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useUnsavedForm(when, onDiscard);
  return (
    <DiscardDialog
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        onDiscard?.();
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
