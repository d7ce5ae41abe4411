import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { DraftTranslation } from '../../../hooks/replies/useDraftTranslation';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { TranslatedText } from './TranslatedText';
import { TranslationLabel } from './TranslationLabel';

export function TranslationCheck({ translation }: { translation: DraftTranslation }) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const { to, outdated, translateInto } = translation;
  return (
    <Card ground="sunken" className="gap-1.5">
      <TranslationLabel
        label={t('reply.translation.forChecking', { language: titleOf(to) })}
        purpose={t('reply.translation.ofReply')}
        value={to}
        onChange={translateInto}
      />
      <TranslatedText translated={translation} tone={outdated ? 'muted' : 'strong'} />
      {outdated && <Badge mood="caution" label={t('reply.translation.outdated')} />}
    </Card>
  );
}
