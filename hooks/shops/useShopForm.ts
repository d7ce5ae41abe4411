import { useTranslation } from 'react-i18next';
import { NewShopInput, type Shop } from '@shopbell/shared/api/shops';
import type { Localized } from '@shopbell/shared/languages';
import { device } from '../../services/native/device';
import { useForm } from '../api/useForm';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { useCreateShop, useUpdateShop } from './useShopChanges';

const usualCurrency: Localized = { ja: 'JPY', en: 'USD', es: 'EUR' };

/** A shop's values for its form. Without a shop, it proposes what the device says of its place. */
export function useShopValues(shop?: Shop) {
  const language = useDisplayLanguage();
  return {
    name: shop?.name ?? '',
    industry: shop?.industry,
    language: shop?.language ?? language,
    timeZone: shop?.timeZone ?? device.timeZone(),
    currency: shop?.currency ?? device.currency() ?? usualCurrency[language],
  };
}

/** Edits a shop, or creates one if none is given. */
export function useShopForm(shop?: Shop) {
  const { t } = useTranslation();
  const create = useCreateShop();
  const update = useUpdateShop(t('common.saved'));
  return useForm({
    shape: NewShopInput,
    initialValues: useShopValues(shop),
    submit: input => (shop ? update.perform({ shopId: shop.id, ...input }) : create.perform(input)),
  });
}
