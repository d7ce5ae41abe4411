import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteScope } from '../../theme/PaletteScope';
import { ToastOutlet } from './ToastHost';

export interface OverlayProps {
  open: boolean;
  onClose: () => void;
}

const placements = {
  bottom: { in: 'slideInUp', out: 'slideOutDown', justify: 'flex-end', box: 'shrink' },
  center: { in: 'fadeIn', out: 'fadeOut', justify: 'center', box: 'mx-gutter mb-gutter shrink' },
} as const;

export function Overlay({
  open,
  onClose,
  title,
  placement,
  children,
}: OverlayProps & { title: string; placement: keyof typeof placements; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const place = placements[placement];
  return (
    <Modal
      aria-label={title}
      isVisible={open}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      backdropOpacity={0.45}
      animationIn={place.in}
      animationOut={place.out}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={1}
      style={{ margin: 0 }}
    >
      {/* The modal's own `avoidKeyboard` does nothing on edge-to-edge Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: place.justify, paddingTop: top + 24 }}
      >
        <PaletteScope className={place.box}>{children}</PaletteScope>
      </KeyboardAvoidingView>
      <PaletteScope pointerEvents="none" className="absolute inset-0">
        {open && <ToastOutlet inModal />}
      </PaletteScope>
    </Modal>
  );
}
