import { useTranslation } from 'react-i18next';
import { AIO_MONTHLY_QUOTA, type AioQuota } from '@shopbell/shared/api/diagnosis';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/charts/FactRow';
import { Footnote } from '../../components/charts/Footnote';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/ShopsContext';
import { useMentions } from '../../hooks/diagnosis/useDiagnosis';
import { useFormats } from '../../hooks/useFormats';
import { KeywordDiagnosis } from './KeywordDiagnosis';
import { MentionCard } from './MentionCard';
import { RunButton } from './RunButton';

export function Mentions() {
  const { canManage } = useShop();
  return (
    <KeywordDiagnosis kind="aio" query={useMentions()}>
      {({ keywords, quota, obstacle }) => (
        <>
          {!obstacle && <QuotaCard {...quota} />}
          {keywords.map(standing => (
            <MentionCard key={standing.keywordId} standing={standing}>
              {canManage && !obstacle && <RunButton standing={standing} left={quota.left} />}
            </MentionCard>
          ))}
        </>
      )}
    </KeywordDiagnosis>
  );
}

function QuotaCard({ left, renewsAt, coversWeeklyRuns }: AioQuota) {
  const { t } = useTranslation();
  const label = t('diagnosis.quota.title');
  return (
    <Card className="gap-2">
      <FactRow
        label={label}
        value={t('diagnosis.quota.left', { left, total: AIO_MONTHLY_QUOTA })}
      />
      <Meter label={label} share={left / AIO_MONTHLY_QUOTA} />
      <Footnote>{t('diagnosis.quota.renews', { date: useFormats().date(renewsAt) })}</Footnote>
      {!coversWeeklyRuns && <Notice mood="caution" message={t('diagnosis.quota.short')} />}
    </Card>
  );
}
