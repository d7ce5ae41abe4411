import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { LeaveQuestion } from './LeaveQuestion';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  title: string;
  /** Stays above the scrolling part. */
  header?: ReactNode;
  /** Stays below the scrolling part. */
  footer?: ReactNode;
  children: ReactNode;
}

/** iOS shows one overlay at a time unless they are nested, so put a follow-up dialog inside its sheet. */
export function Sheet({ open, onClose, title, header, footer, children }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay open={open} onClose={onClose} title={title} placement="bottom">
      <View
        className="shrink rounded-t-[28px] border-t border-rule bg-canvas pt-3"
        style={{ paddingBottom: Math.max(bottom, 16) }}
      >
        <View className="flex-row items-center gap-2 pl-gutter pr-3">
          <Text role="heading" variant="section" className="flex-1 py-2">
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {header ? <View className="px-gutter py-2">{header}</View> : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-gutter py-2"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-gutter pt-3">{footer}</View> : null}
      </View>
      <LeaveQuestion />
    </Overlay>
  );
}
