import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { mayOpen } from '@shopbell/shared/api/todos';
import { checkTargets } from '@shopbell/shared/diagnosis/findings';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useShop } from '../../contexts/ShopsContext';
import { useOpenFix } from '../../hooks/diagnosis/useOpenFix';
import { NO_FIGURE } from '../../utils/format';
import { findingFact, findingName } from './findingWording';

const ROW = 'flex-row items-center gap-2 py-3.5';

/** Something to improve. It opens the screen that fixes it, for those who may. */
export function FindingRow({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  const shop = useShop();
  const openFix = useOpenFix();
  const fact = findingFact(t, finding);
  const wording = (
    <View className="flex-1">
      <Text weight="semibold">{findingName(t, finding)}</Text>
      <Text variant="small" tone="muted" className="mb-1.5">
        {t(`diagnosis.checks.${finding.check}.why`)}
      </Text>
      {fact.value !== NO_FIGURE && <Badge label={t('diagnosis.fact', fact)} mood="caution" />}
    </View>
  );
  if (!mayOpen(checkTargets[finding.check], shop)) return <View className={ROW}>{wording}</View>;
  return (
    <Touchable
      accessibilityHint={t(`diagnosis.checks.${finding.check}.action`)}
      onPress={() => openFix(finding)}
      className={ROW}
    >
      {wording}
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}
