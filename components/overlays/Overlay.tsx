import type { ReactNode } from 'react';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteScope } from '../../theme/PaletteScope';

export interface OverlayProps {
  open: boolean;
  onClose: () => void;
}

const placements = {
  bottom: {
    in: 'slideInUp',
    out: 'slideOutDown',
    style: { margin: 0, justifyContent: 'flex-end' },
  },
  center: { in: 'fadeIn', out: 'fadeOut', style: { margin: 24, justifyContent: 'center' } },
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
      avoidKeyboard
      backdropOpacity={0.45}
      animationIn={place.in}
      animationOut={place.out}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={1}
      style={[place.style, { marginTop: top + 24 }]}
    >
      <PaletteScope className="shrink">{children}</PaletteScope>
    </Modal>
  );
}
