import { useTranslation } from 'react-i18next';
import { useShopForm } from '../../hooks/shops/useShopForm';
import { useUnsavedForm } from '../../hooks/useUnsavedForm';
import { SubmitButton } from '../common/SubmitButton';
import { ShopFields } from '../shops/ShopFields';
import { StepPage } from './StepPage';

export function ShopStep() {
  const { t } = useTranslation();
  const form = useShopForm();
  useUnsavedForm(form.changed);
  return (
    <StepPage step="shop" footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <ShopFields form={form} />
    </StepPage>
  );
}
