import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from '../../services/store';
import { afterDiscarding } from '../../services/unsavedForms';
import { DiscardDialog } from './DiscardDialog';

const hosts = createStore<string[]>([]);

/** Asks for `leaveForms`. The app has one and so has each open sheet: iOS can show only the innermost. */
export function LeaveQuestion() {
  const { t } = useTranslation();
  const id = useId();
  const inFront = useSyncExternalStore(hosts.subscribe, () => hosts.get().at(-1) === id);
  const proceed = useSyncExternalStore(afterDiscarding.subscribe, afterDiscarding.get);

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter(other => other !== id));
  }, [id]);

  return (
    <DiscardDialog
      open={inFront && proceed !== null}
      onClose={() => afterDiscarding.set(null)}
      message={t('common.unsaved.elsewhere')}
      onConfirm={() => proceed?.()}
    />
  );
}
