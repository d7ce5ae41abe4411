import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { TitledSection } from '../../components/TitledSection';
import { Touchable } from '../../components/Touchable';
import { useShop } from '../../contexts/ShopsContext';
import { useOnline } from '../../hooks/api/useOnline';
import { useAddKeyword } from '../../hooks/keywords/useKeywordChanges';
import { useRecommendations } from '../../hooks/keywords/useRecommendations';
import { OnlineButton } from '../common/OnlineButton';

function Recommendation({ text }: { text: string }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const add = useAddKeyword();
  return (
    <Touchable
      aria-label={t('keywords.recommendations.add', { keyword: text })}
      disabled={!useOnline() || add.busy}
      onPress={() => add.run({ shopId, text })}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <Text className="flex-1">{text}</Text>
      <Icon glyph={Plus} tone="brand" />
    </Touchable>
  );
}

export function Recommendations({ keywords }: { keywords: Keyword[] }) {
  const { t } = useTranslation();
  const { texts, failure, busy, ask } = useRecommendations(keywords);
  return (
    <TitledSection
      title={t('keywords.recommendations.title')}
      detail={t('keywords.recommendations.intro')}
    >
      {texts?.length === 0 && <Notice message={t('keywords.recommendations.none')} />}
      <RowGroup>
        {texts?.map(text => (
          <Recommendation key={text} text={text} />
        ))}
      </RowGroup>
      {failure ? <Notice mood="danger" message={failure} /> : null}
      <OnlineButton
        label={t(texts ? 'keywords.recommendations.askAgain' : 'keywords.recommendations.ask')}
        variant="accent"
        icon={Sparkles}
        busy={busy}
        onPress={ask}
      />
    </TitledSection>
  );
}
