import { useTranslation } from 'react-i18next';
import type { KeywordStanding } from '@shopbell/shared/api/diagnosis';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

interface Props extends Pick<KeywordStanding<unknown>, 'attempt'> {
  measuredAt?: string;
}

/** When a keyword was measured, or what is holding its next figure up. */
export function Freshness({ attempt, measuredAt }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const settled = measuredAt ? formats.date(measuredAt) : t('diagnosis.notMeasured');
  return (
    <Text variant="small" tone={attempt === 'failed' ? 'danger' : 'muted'}>
      {attempt ? t(`diagnosis.attempts.${attempt}`) : settled}
    </Text>
  );
}
