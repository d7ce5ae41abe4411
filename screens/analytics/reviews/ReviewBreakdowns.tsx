import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewAnalytics } from '@shopbell/shared/api/analytics';
import { Footnote } from '../../../components/charts/Footnote';
import { Panel } from '../../../components/charts/Panel';
import { RankedBars } from '../../../components/charts/RankedBars';
import { useShop } from '../../../contexts/ShopsContext';
import { useFormats } from '../../../hooks/useFormats';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import type { StackParams } from '../../../navigation/types';

interface Props {
  reviews: ReviewAnalytics;
}

export function TopicBreakdown({ reviews, side }: Props & { side: 'praised' | 'criticised' }) {
  const { t } = useTranslation();
  const { [side]: topics, judged, withText } = reviews.topics;
  const groups = topics.map(({ topic, count }) => {
    const label = t(`analytics.topics.${topic}`);
    return {
      label,
      count,
      title: t(`analytics.${side}.selection`, { topic: label }),
      [side]: topic,
    };
  });
  return (
    <Panel
      title={t(`analytics.${side}.title`)}
      detail={judged < withText ? t('analytics.reviews.judged', { judged, withText }) : undefined}
    >
      {groups.length === 0 ? (
        <Footnote>{t(`analytics.${side}.none`)}</Footnote>
      ) : (
        <ReviewGroups
          groups={groups}
          since={reviews.since}
          whole={judged}
          tone={side === 'praised' ? 'positive' : 'danger'}
        />
      )}
    </Panel>
  );
}

export function StarBreakdown({ reviews }: Props) {
  const { t } = useTranslation();
  const groups = reviews.stars.map(group => ({
    ...group,
    label: t('common.stars', { count: group.stars }),
  }));
  return (
    <Panel title={t('analytics.reviews.stars')}>
      <ReviewGroups groups={groups} since={reviews.since} whole={reviews.count} tone="star" />
    </Panel>
  );
}

export function LanguageBreakdown({ reviews }: Props) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const groups = reviews.languages.map(group => ({
    ...group,
    label: titleOf(group.lang),
  }));
  if (groups.length === 0) return null;
  return (
    <Panel title={t('analytics.reviews.languages')}>
      <ReviewGroups groups={groups} since={reviews.since} whole={reviews.topics.withText} />
    </Panel>
  );
}

interface GroupsProps extends Pick<ComponentProps<typeof RankedBars>, 'whole' | 'tone'> {
  groups: ({ label: string; count: number } & Partial<StackParams['ReviewSelection']>)[];
  since: string;
}

/** Each bar opens exactly the reviews that it counts. */
function ReviewGroups({ groups, since, ...bars }: GroupsProps) {
  const navigation = useNavigation();
  const mayOpen = useShop().permissions.includes('reviews');
  const rows = groups.map(({ label, count, ...filter }) => {
    const selection = { title: label, since, ...filter };
    const open = () => navigation.navigate('ReviewSelection', selection);
    return { label, count, onPress: mayOpen ? open : undefined };
  });
  return <RankedBars {...bars} rows={rows} formatCount={useFormats().number} />;
}
