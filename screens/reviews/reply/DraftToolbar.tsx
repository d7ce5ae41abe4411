import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Chip } from '../../../components/Chip';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { OnlineButton } from '../../common/OnlineButton';
import type { DraftControlProps } from './draftControl';
import { LanguageSheet } from './LanguageSheet';

export function DraftToolbar({ draft, locked }: DraftControlProps) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const [sheet, openSheet] = useOverlay();
  const language = titleOf(draft.lang);
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <Chip
        icon={Languages}
        trailingIcon={ChevronDown}
        label={language}
        spokenLabel={`${t('reply.language')}: ${language}`}
        disabled={locked || draft.writing}
        onPress={openSheet}
      />
      {draft.writing ? (
        <CapsuleButton
          variant="secondary"
          size="small"
          icon={CircleStop}
          label={t('reply.ai.stop')}
          onPress={draft.stop}
        />
      ) : (
        <OnlineButton
          variant={draft.blank ? 'primary' : 'accent'}
          size="small"
          icon={Sparkles}
          label={t('reply.ai.draft')}
          disabled={locked}
          onPress={draft.write}
        />
      )}
      <LanguageSheet
        {...sheet}
        label={t('reply.language')}
        value={draft.lang}
        onChange={draft.chooseLanguage}
      />
    </View>
  );
}
