import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Simulation } from '@shopbell/shared/api/simulation';
import type { RangeMonths } from '@shopbell/shared/numbers/ranges';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { useSalesForm } from '../../../hooks/analytics/useSalesForm';
import { EstimatePanel } from './EstimatePanel';

export function SalesCard({ saved, months }: { saved: Simulation; months: RangeMonths }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EstimatePanel form={useSalesForm(saved)}>
      <CapsuleButton
        label={t('simulation.open')}
        variant="accent"
        size="small"
        onPress={() => navigation.navigate('Simulation', { months })}
      />
    </EstimatePanel>
  );
}
