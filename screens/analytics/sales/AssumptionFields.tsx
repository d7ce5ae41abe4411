import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { AmountField } from '../../../components/fields/AmountField';
import { Notice } from '../../../components/Notice';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useFormats } from '../../../hooks/useFormats';
import { MoneyField } from '../../common/MoneyField';
import { SubmitButton } from '../../common/SubmitButton';

export function AssumptionFields({ form }: { form: SalesForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency, assumed, formerSpend } = form.saved;
  const whyAssumed = formerSpend
    ? t('simulation.currencyChanged', {
        spend: formats.money(formerSpend.averageSpend, formerSpend.currency),
      })
    : t('simulation.assumed');
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow basis-32">
          <MoneyField
            {...form.field('averageSpend')}
            label={t('simulation.averageSpend')}
            hint={t('simulation.averageSpendHint')}
            currency={currency}
          />
        </View>
        <View className="grow basis-24">
          <AmountField
            {...form.field('conversionPercent')}
            label={t('simulation.conversion')}
            hint={t('simulation.conversionHint')}
            unit="%"
          />
        </View>
      </View>
      {assumed && !form.changed && <Notice mood="brand" message={whyAssumed} />}
      {form.changed && (
        <View className="gap-1">
          <SubmitButton
            form={form}
            label={t('simulation.save')}
            size="small"
            disabled={form.refused}
          />
          <CapsuleButton
            label={t('simulation.undo')}
            variant="quiet"
            size="small"
            disabled={form.busy}
            onPress={form.undo}
          />
        </View>
      )}
    </>
  );
}
