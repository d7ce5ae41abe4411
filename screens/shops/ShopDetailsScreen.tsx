import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { useShop } from '../../contexts/ShopsContext';
import { useShopForm } from '../../hooks/shops/useShopForm';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { ShopFields } from './ShopFields';

export function ShopDetailsScreen() {
  const { t } = useTranslation();
  const form = useShopForm(useShop());
  return (
    <Screen
      title={t('shops.details')}
      footer={<SubmitButton form={form} label={t('common.save')} disabled={!form.changed} />}
    >
      <Scroll>
        <ShopFields form={form} />
      </Scroll>
      <UnsavedGuard when={form.changed} />
    </Screen>
  );
}
