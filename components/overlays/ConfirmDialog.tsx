import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CapsuleButton } from '../CapsuleButton';
import { Text } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

interface Props extends Confirmation, OverlayProps {
  destructive?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  open,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  destructive,
  children,
}: Props) {
  const { t } = useTranslation();

  function confirm() {
    // The dialog is still on screen as it fades, where a second tap must not act again.
    if (!open) return;
    onClose();
    onConfirm();
  }

  return (
    <Overlay open={open} onClose={onClose} title={title} placement="center">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="rounded-[28px] bg-surface"
        contentContainerClassName="gap-3 p-gutter"
      >
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        {children}
        <View className="mt-2 gap-2">
          <CapsuleButton
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={confirm}
          />
          <CapsuleButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
