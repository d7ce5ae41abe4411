import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useUnseenCount } from '../../hooks/notifications/useSeen';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unseen = useUnseenCount();
  return (
    <View>
      <IconButton
        raised
        icon={Bell}
        label={unseen > 0 ? t('notifications.bellWithNew', { unseen }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unseen > 0 && (
        <View
          className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger"
          style={{ pointerEvents: 'none' }}
        />
      )}
    </View>
  );
}
