import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeywordReport } from '@shopbell/shared/api/diagnosis';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Footnote } from '../../components/charts/Footnote';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { Placard } from '../../components/Placard';
import { TitledSection } from '../../components/TitledSection';
import { useShop } from '../../contexts/ShopsContext';
import { Loaded } from '../common/Loaded';

interface Props<Report> {
  kind: 'meo' | 'aio';
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

/** What the two diagnoses share around their figures. */
export function KeywordDiagnosis<Report extends KeywordReport<unknown>>({
  kind,
  query,
  children,
}: Props<Report>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toKeywords = useShop().canManage && (
    <CapsuleButton
      label={t('todos.targets.keywords')}
      variant="secondary"
      onPress={() => navigation.navigate('Keywords')}
    />
  );
  return (
    <Scroll onRefresh={query.refetch}>
      <Loaded query={query}>
        {report =>
          report.keywords.length === 0 ? (
            <Placard
              icon={Tag}
              title={t('diagnosis.noKeywords')}
              message={t(`diagnosis.${kind}.empty`)}
            >
              {toKeywords}
            </Placard>
          ) : (
            <TitledSection
              title={t(`diagnosis.${kind}.title`)}
              detail={t(`diagnosis.${kind}.detail`)}
            >
              {report.obstacle && (
                <Notice
                  title={t('diagnosis.notMeasured')}
                  message={t(`diagnosis.obstacles.${report.obstacle}`)}
                />
              )}
              {children(report)}
              <Footnote>{t(`diagnosis.${kind}.method`)}</Footnote>
              {toKeywords}
            </TitledSection>
          )
        }
      </Loaded>
    </Scroll>
  );
}
