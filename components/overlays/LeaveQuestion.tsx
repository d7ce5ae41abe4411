import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { afterDiscarding } from '../../services/unsavedForms';
import { DiscardDialog } from './DiscardDialog';
import { createLayers, useInFront } from './useInFront';

const hosts = createLayers();

/** Asks for `leaveForms`. The app has one and so has each open sheet: iOS can show only the innermost. */
export function LeaveQuestion() {
  const { t } = useTranslation();
  const inFront = useInFront(hosts);
  const proceed = useSyncExternalStore(afterDiscarding.subscribe, afterDiscarding.get);

  return (
    <DiscardDialog
      open={inFront && proceed !== null}
      onClose={() => afterDiscarding.set(null)}
      message={t('common.unsaved.elsewhere')}
      onConfirm={() => proceed?.()}
    />
  );
}
