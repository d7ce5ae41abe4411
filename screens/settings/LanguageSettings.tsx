import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { LanguageChoice } from '../common/LanguageChoice';

export function LanguageSettings() {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Text tone="muted">{t('setup.language.intro')}</Text>
      <LanguageChoice />
    </Scroll>
  );
}
