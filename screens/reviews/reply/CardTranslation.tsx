import { View } from 'react-native';
import type { TextLanguage } from '@shopbell/shared/languages';
import type { Translated } from '../../../hooks/reviews/useTranslated';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { TranslatedText } from './TranslatedText';
import { TranslationLabel } from './TranslationLabel';

interface Props {
  purpose: string;
  translated?: Translated;
  onChoose: (language: TextLanguage) => void;
}

/** The foot of a card: the translation of its text, or the offer of one. */
export function CardTranslation({ purpose, translated, onChoose }: Props) {
  const { titleOf } = useLanguageNames();
  return (
    <View className="gap-1 border-t border-rule pt-2.5">
      <TranslationLabel
        label={translated ? titleOf(translated.to) : purpose}
        purpose={purpose}
        value={translated?.to}
        onChange={onChoose}
      />
      {translated && <TranslatedText translated={translated} tone="muted" />}
    </View>
  );
}
