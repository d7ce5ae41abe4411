import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Simulation } from '@shopbell/shared/api/simulation';
import { Footnote } from '../../components/charts/Footnote';
import { Scroll } from '../../components/layout/Scroll';
import { useSimulation } from '../../hooks/analytics/useRangeFigures';
import { useSalesForm } from '../../hooks/analytics/useSalesForm';
import type { RoutedProps } from '../../navigation/types';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RangePicker } from './RangePicker';
import { EstimatePanel } from './sales/EstimatePanel';
import { SalesBand } from './sales/SalesBand';
import { SalesByMonth } from './sales/SalesByMonth';
import { SalesImpact } from './sales/SalesImpact';
import { SalesSources } from './sales/SalesSources';
import { SalesTarget } from './sales/SalesTarget';
import { WhatIf } from './sales/WhatIf';

export function SimulationScreen({ route }: RoutedProps<'Simulation'>) {
  const { t } = useTranslation();
  const [months, setMonths] = useState(route.params?.months ?? 1);
  const query = useSimulation(months);
  return (
    <Screen title={t('simulation.title')}>
      <Scroll onRefresh={query.refetch}>
        <RangePicker months={months} onChange={setMonths} />
        <Loaded query={query}>{saved => <SimulationParts saved={saved} />}</Loaded>
      </Scroll>
    </Screen>
  );
}

function SimulationParts({ saved }: { saved: Simulation }) {
  const { t } = useTranslation();
  const form = useSalesForm(saved);
  return (
    <View className="gap-3">
      <EstimatePanel form={form} />
      {/* Hidden and not removed, so that a typed target outlives a slip in the inputs. */}
      <View className={clsx('gap-3', form.refused && 'hidden')}>
        <SalesBand form={form} />
        <SalesImpact form={form} />
        <WhatIf form={form} />
        <SalesTarget form={form} />
        <SalesSources form={form} />
        <SalesByMonth form={form} />
      </View>
      <Footnote>{t('simulation.caveat')}</Footnote>
    </View>
  );
}
