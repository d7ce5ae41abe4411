import { useTranslation } from 'react-i18next';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { mayOpen } from '@shopbell/shared/api/todos';
import { checkTargets } from '@shopbell/shared/diagnosis/findings';
import { Button } from '../../components/Button';
import { useShop } from '../../contexts/ShopsContext';
import { useOpenFix } from '../../hooks/diagnosis/useOpenFix';

export function FixButton({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  const openFix = useOpenFix();
  if (!mayOpen(checkTargets[finding.check], useShop())) return null;
  return (
    <Button
      label={t(`diagnosis.checks.${finding.check}.action`)}
      variant="accent"
      size="small"
      onPress={() => openFix(finding)}
    />
  );
}
