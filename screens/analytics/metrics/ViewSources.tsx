import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Metrics } from '@shopbell/shared/api/analytics';
import { percentOf } from '@shopbell/shared/numbers/shares';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import { SplitBar } from '../../../components/charts/SplitBar';
import { useFormats } from '../../../hooks/useFormats';

export function ViewSources({ metrics }: { metrics: Metrics }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { viewSources, totals, actionsPer100Views } = metrics;
  if (actionsPer100Views === null) return null;

  function part(source: keyof typeof viewSources) {
    const size = viewSources[source];
    const share = formats.percent(percentOf(size, totals.views) ?? 0, 0);
    return {
      size,
      label: t(`analytics.sources.${source}`),
      value: `${formats.number(size)} · ${share}`,
    };
  }

  return (
    <Panel title={t('analytics.sources.title')}>
      <SplitBar parts={[part('maps'), part('search')]} />
      <View className="border-t border-rule pt-3">
        <FactRow
          label={t('analytics.sources.actions')}
          value={formats.decimal(actionsPer100Views, 1)}
          detail={t('analytics.sources.actionsDetail')}
        />
      </View>
    </Panel>
  );
}
