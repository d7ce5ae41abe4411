import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LanguageChoice } from '../common/LanguageChoice';
import { StepPage } from './StepPage';

export function LanguageStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <StepPage step="language" footer={<Button label={t('common.continue')} onPress={onDone} />}>
      <LanguageChoice />
    </StepPage>
  );
}
