import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { findingKey } from '@shopbell/shared/diagnosis/findings';
import { Badge } from '../../components/Badge';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Placard } from '../../components/Placard';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { useShop } from '../../contexts/ShopsContext';
import { useImprovable } from '../../hooks/diagnosis/useDiagnosis';
import { Loaded } from '../common/Loaded';
import { BuildButton } from '../todos/BuildButton';
import { FindingRow } from './FindingRow';
import { findingFact, findingName } from './findingWording';
import { MenuShortcut } from './MenuShortcut';

export function Improvable() {
  const { t } = useTranslation();
  const query = useImprovable();
  return (
    <Scroll onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ findings }) =>
          findings.length === 0 ? (
            <Placard
              icon={Stethoscope}
              title={t('diagnosis.notMeasured')}
              message={t('diagnosis.improve.empty')}
            />
          ) : (
            <>
              <ToImprove findings={findings.filter(({ fixed }) => !fixed)} />
              <MenuShortcut />
              <AlreadyFixed findings={findings.filter(({ fixed }) => fixed)} />
            </>
          )
        }
      </Loaded>
    </Scroll>
  );
}

function ToImprove({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = useShop();
  if (findings.length === 0) {
    return <Notice mood="positive" icon={CircleCheck} message={t('diagnosis.improve.allFixed')} />;
  }

  function showTodos() {
    // The AI can finish after the person has gone elsewhere.
    if (navigation.isFocused()) navigation.navigate('Todos');
  }

  return (
    <TitledSection title={t('diagnosis.improve.title', { count: findings.length })}>
      {canManage && <BuildButton onBuilt={showTodos} />}
      <RowGroup>
        {findings.map(finding => (
          <FindingRow key={findingKey(finding)} finding={finding} />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

function AlreadyFixed({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  if (findings.length === 0) return null;
  return (
    <TitledSection title={t('diagnosis.improve.inOrder')}>
      <RowGroup>
        {findings.map(finding => (
          <ListRow
            key={findingKey(finding)}
            label={findingName(t, finding)}
            detail={t('diagnosis.fact', findingFact(t, finding))}
            trailing={
              <View>
                <Badge label={t('diagnosis.fixed')} mood="positive" />
              </View>
            }
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
