import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../components/CapsuleButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Text } from '../../components/Text';
import { useEndProxy } from '../../hooks/agency/useProxy';

export function ProxyBanner({ shopName }: { shopName: string }) {
  const { t } = useTranslation();
  const { stage, end, endAnyway, stay } = useEndProxy();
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
          busy={stage === 'leaving'}
          onPress={end}
          className="max-w-[60%]"
        />
      </View>
      <ConfirmDialog
        open={stage === 'asking'}
        onClose={stay}
        title={t('agency.proxy.unsynced.title')}
        message={t('agency.proxy.unsynced.message')}
        confirmLabel={t('agency.proxy.unsynced.confirm')}
        destructive
        onConfirm={endAnyway}
      />
    </View>
  );
}
