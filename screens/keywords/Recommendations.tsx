import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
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
    <Chip
      label={text}
      spokenLabel={t('keywords.recommendations.add', { keyword: text })}
      icon={Plus}
      disabled={!useOnline() || add.busy}
      onPress={() => add.run({ shopId, text })}
    />
  );
}

export function Recommendations({ keywords }: { keywords: Keyword[] }) {
  const { t } = useTranslation();
  const { texts, failure, busy, ask } = useRecommendations(keywords);
  return (
    <Section
      title={t('keywords.recommendations.title')}
      detail={t('keywords.recommendations.intro')}
    >
      {texts?.length === 0 && <Notice message={t('keywords.recommendations.none')} />}
      {texts?.length ? (
        <View className="flex-row flex-wrap gap-2">
          {texts.map(text => (
            <Recommendation key={text} text={text} />
          ))}
        </View>
      ) : null}
      {failure ? <Notice mood="danger" message={failure} /> : null}
      <OnlineButton
        label={t(texts ? 'keywords.recommendations.askAgain' : 'keywords.recommendations.ask')}
        variant="accent"
        icon={Sparkles}
        busy={busy}
        onPress={ask}
      />
    </Section>
  );
}
