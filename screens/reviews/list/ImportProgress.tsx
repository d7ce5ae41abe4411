import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';

export function ImportProgress({ imported, total }: { imported: number; total: number | null }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  if (!total) return null;
  const label = t('reviews.importing', { imported: number(imported), total: number(total) });
  return (
    <Card className="gap-2">
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      <Meter label={label} share={imported / total} />
    </Card>
  );
}
