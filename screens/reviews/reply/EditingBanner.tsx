import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Text } from '../../../components/Text';

export function EditingBanner({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-field bg-brand-soft pl-4">
      <Text variant="small" tone="brand" className="flex-1 py-2.5">
        {t('reply.published.editing')}
      </Text>
      <CapsuleButton variant="quiet" size="small" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
