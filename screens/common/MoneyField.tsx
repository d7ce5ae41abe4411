import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import type { InputFieldProps } from '../../components/fields/InputField';
import { useFormats } from '../../hooks/useFormats';

export function MoneyField({ currency, ...field }: InputFieldProps & { currency: string }) {
  const { t } = useTranslation();
  const sign = useFormats().money(0, currency).replace('0', '').trim();
  return <AmountField {...field} unit={currency === 'JPY' ? t('common.yen') : sign} />;
}
