import { useTranslation } from 'react-i18next';
import { industries } from '@shopbell/shared/api/shops';
import { InputField } from '../../components/fields/InputField';
import { SelectField } from '../../components/fields/SelectField';
import { useLocaleOptions } from '../../hooks/shops/useLocaleOptions';
import type { useShopForm } from '../../hooks/shops/useShopForm';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';

export function ShopFields({ form }: { form: Pick<ReturnType<typeof useShopForm>, 'field'> }) {
  const { t } = useTranslation();
  const languages = useLanguageOptions();
  const { timeZones, currencies } = useLocaleOptions();
  const industryOptions = industries.map(value => ({
    value,
    label: t(`shops.industries.${value}`),
  }));
  return (
    <>
      <InputField label={t('shops.name')} {...form.field('name')} />
      <SelectField
        label={t('shops.industry')}
        options={industryOptions}
        {...form.field('industry')}
      />
      <SelectField
        label={t('shops.language')}
        hint={t('shops.languageHint')}
        options={languages}
        {...form.field('language')}
      />
      <SelectField label={t('shops.timeZone')} options={timeZones} {...form.field('timeZone')} />
      <SelectField label={t('shops.currency')} options={currencies} {...form.field('currency')} />
    </>
  );
}
