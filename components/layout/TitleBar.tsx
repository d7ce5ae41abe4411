import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  title: ReactNode;
  /** An inner screen has a way back and a smaller title. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function TitleBar({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
          className="-ml-3.5 -mr-2"
        />
      )}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" variant={onBack ? 'section' : 'title'} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}
