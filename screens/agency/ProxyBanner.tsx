import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Text } from '../../components/Text';
import { useEndProxy } from '../../hooks/agency/useProxy';

export function ProxyBanner({ shopName }: { shopName: string }) {
  const { t } = useTranslation();
  const { busy, end } = useEndProxy();
  return (
    <View className="bg-strong px-gutter py-1.5">
      <View className="flex-row items-center gap-3">
        <View accessible role="status" className="flex-1">
          <Text variant="caption" tone="inverse">
            {t('agency.proxy.actingAs')}
          </Text>
          <Text variant="small" weight="bold" tone="inverse" numberOfLines={1}>
            {shopName}
          </Text>
        </View>
        <CapsuleButton
          variant="secondary"
          size="small"
          label={t('agency.proxy.end')}
          busy={busy}
          onPress={end}
          className="max-w-[60%]"
        />
      </View>
    </View>
  );
}
