import { useTranslation } from 'react-i18next';
import { NewShopInput, type Shop } from '@shopbell/shared/api/shops';
import type { Localized } from '@shopbell/shared/languages';
import { device } from '../../services/native/device';
import { useForm } from '../api/useForm';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { useCreateShop, useUpdateShop } from './useShopChanges';

const usualCurrency: Localized = { ja: 'JPY', en: 'USD', es: 'EUR' };

/** Edits a shop. Without one it creates a shop, proposing what the device says of its place. */
export function useShopForm(shop?: Shop) {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  const create = useCreateShop();
  const update = useUpdateShop(t('common.saved'));
  return useForm({
    shape: NewShopInput,
    initialValues: {
      name: shop?.name ?? '',
      industry: shop?.industry,
      language: shop?.language ?? language,
      timeZone: shop?.timeZone ?? device.timeZone(),
      currency: shop?.currency ?? device.currency() ?? usualCurrency[language],
    },
    submit: input => (shop ? update.perform({ shopId: shop.id, ...input }) : create.perform(input)),
  });
}
