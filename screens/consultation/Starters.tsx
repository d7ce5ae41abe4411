import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Placard } from '../../components/Placard';
import { OnlineButton } from '../common/OnlineButton';

const starters = ['month', 'rating', 'next'] as const;

export function Starters({ onPick }: { onPick: (question: string) => void }) {
  const { t } = useTranslation();
  const questions = starters.map(name => t(`consultation.starters.${name}`));
  return (
    <Placard
      icon={Sparkles}
      title={t('consultation.intro.title')}
      message={t('consultation.intro.message')}
    >
      {questions.map(question => (
        <OnlineButton
          key={question}
          label={question}
          variant="accent"
          size="small"
          onPress={() => onPick(question)}
        />
      ))}
    </Placard>
  );
}
