import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOnline } from '../../../hooks/api/useOnline';
import { LanguageSheet, type LanguageChoiceProps } from './LanguageSheet';

interface Props extends LanguageChoiceProps {
  /** What a tap does, for screen readers and as the sheet's title. */
  purpose: string;
}

/** The small heading of a translation, which opens the choice of its language. */
export function TranslationLabel({ label, purpose, ...choice }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  return (
    <>
      <Touchable
        aria-label={choice.value ? `${purpose}: ${t(`languages.${choice.value}`)}` : purpose}
        disabled={!useOnline()}
        onPress={openSheet}
        className="z-10 -my-3.5 min-h-11 min-w-11 max-w-full flex-row items-center gap-1 self-start py-3.5"
      >
        <Text variant="caption" weight="semibold" tone="muted" className="shrink">
          {label}
        </Text>
        <Icon glyph={ChevronDown} tone="muted" size={14} />
      </Touchable>
      <LanguageSheet {...choice} label={purpose} {...sheet} />
    </>
  );
}
