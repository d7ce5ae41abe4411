import { useIsFocused, useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TitledSection } from '../../../components/TitledSection';
import { useOnline } from '../../../hooks/api/useOnline';
import { useKeywords } from '../../../hooks/keywords/useKeywords';
import { useKeywordLevel } from '../../../hooks/voice/useReplySettings';
import { LevelChoice } from './LevelChoice';
import { SampleCard } from './SampleCard';

export function KeywordAmount({ savingVoice }: { savingVoice: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { level, setLevel } = useKeywordLevel();
  const count = useKeywords().data?.filter(({ usedInReplies }) => usedInReplies).length;
  const inUse = count ? t('voice.amount.inUse', { count }) : t('voice.amount.noneInUse');

  return (
    <TitledSection title={t('voice.amount.title')} detail={t('voice.amount.intro')}>
      <LevelChoice value={level} onChange={setLevel} disabled={!useOnline()} />
      <SampleCard level={level} paused={!useIsFocused() || savingVoice} />
      <RowGroup>
        <ListRow
          icon={Tag}
          label={t('keywords.list.title')}
          detail={count === undefined ? undefined : inUse}
          onPress={() => navigation.navigate('Keywords')}
        />
      </RowGroup>
    </TitledSection>
  );
}
