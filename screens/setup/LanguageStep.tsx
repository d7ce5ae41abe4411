import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../components/CapsuleButton';
import { LanguageChoice } from '../common/LanguageChoice';
import { StepPage } from './StepPage';

export function LanguageStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <StepPage
      step="language"
      footer={<CapsuleButton label={t('common.continue')} onPress={onDone} />}
    >
      <LanguageChoice />
    </StepPage>
  );
}
