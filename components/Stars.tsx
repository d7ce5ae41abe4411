import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';

export function Stars({ count, size = 14 }: { count: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count })}
      className="flex-row gap-px"
    >
      {[1, 2, 3, 4, 5].map(place => (
        <Icon key={place} glyph={Star} size={size} filled tone={place <= count ? 'star' : 'rule'} />
      ))}
    </View>
  );
}
