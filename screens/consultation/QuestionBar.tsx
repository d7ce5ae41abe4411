import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBlank } from '@shopbell/shared/text';
import { CapsuleButton } from '../../components/CapsuleButton';
import { BareInput } from '../../components/fields/BareInput';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useOnline } from '../../hooks/api/useOnline';
import type { Question } from '../../hooks/consultation/useQuestion';

export function QuestionBar({ question }: { question: Question }) {
  const { t } = useTranslation();
  const { text, setText, failure, arriving, submit, stop } = question;
  const sending = { disabled: !useOnline() || isBlank(text), onPress: submit };
  return (
    <>
      {failure ? (
        <Notice mood="danger" message={failure}>
          <CapsuleButton {...sending} label={t('common.retry')} variant="secondary" size="small" />
        </Notice>
      ) : null}
      <View className="flex-row items-end gap-2 rounded-[28px] border border-rule bg-surface p-1.5 pl-4">
        <BareInput
          multiline
          aria-label={t('consultation.question')}
          placeholder={t('consultation.question')}
          value={text}
          onChangeText={setText}
          className="max-h-32 py-3"
        />
        {arriving ? (
          <IconButton
            icon={CircleStop}
            label={t('consultation.stop')}
            onPress={stop}
            className="bg-sunken"
          />
        ) : (
          <IconButton
            {...sending}
            icon={ArrowUp}
            tone="inverse"
            label={t('consultation.send')}
            className="bg-brand"
          />
        )}
      </View>
    </>
  );
}
