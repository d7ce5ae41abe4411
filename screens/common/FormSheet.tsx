import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Notice } from '../../components/Notice';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { Sheet } from '../../components/overlays/Sheet';
import { useUnsavedForm } from '../../hooks/useUnsavedForm';
import { SubmitButton } from './SubmitButton';

interface Props extends OverlayProps {
  title: string;
  submitLabel?: string;
  form: ComponentProps<typeof SubmitButton>['form'] & { changed: boolean };
  children: ReactNode;
}

/** A short form in a sheet, which asks before it closes over unsaved changes. */
export function FormSheet({ open, onClose, title, submitLabel, form, children }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (asking && !open) setAsking(false);
  useUnsavedForm(open && form.changed);

  function ask() {
    Keyboard.dismiss();
    setAsking(true);
  }

  const footer = (
    <>
      {asking && (
        <Notice
          mood="caution"
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
        >
          <CapsuleButton
            label={t('common.unsaved.discard')}
            variant="secondary"
            size="small"
            onPress={onClose}
          />
        </Notice>
      )}
      <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
    </>
  );
  return (
    <Sheet open={open} onClose={form.changed ? ask : onClose} title={title} footer={footer}>
      {children}
    </Sheet>
  );
}
