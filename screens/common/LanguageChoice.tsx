import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { displayLanguages, type Localized } from '@shopbell/shared/languages';
import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useOverlay } from '../../components/overlays/useOverlay';
import { RowGroup } from '../../components/RowGroup';
import { useDisplayLanguage } from '../../hooks/useDisplayLanguage';
import { chooseDisplayLanguage } from '../../services/displayLanguage';

// Each in its own words, for someone who cannot read the current one.
const ownNames: Localized = { ja: '日本語', en: 'English', es: 'Español' };
const options = displayLanguages.map(value => ({ value, label: ownNames[value] }));

export function LanguageChoice() {
  const language = useDisplayLanguage();
  return (
    <RowGroup>
      {options.map(({ value, label }) => (
        <ChoiceRow
          key={value}
          label={label}
          selected={value === language}
          onPress={() => void chooseDisplayLanguage(value)}
        />
      ))}
    </RowGroup>
  );
}

export function LanguageChip() {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  const [sheet, openSheet] = useOverlay();
  return (
    <>
      <Chip
        icon={Globe}
        trailingIcon={ChevronDown}
        label={ownNames[language]}
        spokenLabel={`${t('common.language')}: ${ownNames[language]}`}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        label={t('common.language')}
        options={options}
        value={language}
        onChange={value => void chooseDisplayLanguage(value)}
      />
    </>
  );
}
