import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Text, type TextTone } from '../../../components/Text';
import { useOnline } from '../../../hooks/api/useOnline';
import type { Translated } from '../../../hooks/reviews/useTranslated';

/** A translation, or why it is not there yet. */
export function TranslatedText({ translated, tone }: { translated: Translated; tone: TextTone }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { text, loading, failure, retry } = translated;

  if (text) {
    return (
      <Text selectable variant="small" tone={tone}>
        {text}
      </Text>
    );
  }
  if (!failure || loading || !online) {
    return (
      <Text role="status" variant="small" tone="muted">
        {t(online ? 'reply.translation.loading' : 'common.offline.nothingSaved')}
      </Text>
    );
  }
  return (
    <>
      <Text role="alert" variant="small" tone="danger">
        {failure}
      </Text>
      <CapsuleButton
        variant="secondary"
        size="small"
        label={t('reply.translation.again')}
        onPress={retry}
        className="mt-1 self-start"
      />
    </>
  );
}
