import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '@shopbell/shared/api/listing';
import { countCharacters } from '@shopbell/shared/text';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Card } from '../../../components/Card';
import { KeywordEditor } from '../../../components/editor/KeywordEditor';
import { MarkedText } from '../../../components/editor/MarkedText';
import { FieldFrame, type FieldProps } from '../../../components/fields/FieldFrame';
import { Text } from '../../../components/Text';
import { useReplyKeywords } from '../../../hooks/keywords/useReplyKeywords';
import { useDescriptionSuggestion } from '../../../hooks/listing/useDescriptionSuggestion';
import { OnlineButton } from '../../common/OnlineButton';

interface Props extends FieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function DescriptionInput({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { matcher } = useReplyKeywords();
  const { text: suggestion, busy, ask, dismiss } = useDescriptionSuggestion();
  const length = countCharacters(value);

  function take(text: string) {
    onChange(text);
    dismiss();
  }

  return (
    <>
      <FieldFrame {...field}>
        <KeywordEditor
          label={field.label}
          value={value}
          onChangeText={onChange}
          matcher={matcher}
          footer={
            <Text variant="caption" tone={length > MAX_DESCRIPTION_LENGTH ? 'danger' : 'muted'}>
              {t('listing.description.length', { length, max: MAX_DESCRIPTION_LENGTH })}
            </Text>
          }
        />
      </FieldFrame>
      {suggestion ? (
        <Card ground="sunken" className="gap-2">
          <Text variant="small" weight="bold" tone="brand">
            {t('listing.description.suggestion')}
          </Text>
          <MarkedText text={suggestion} matcher={matcher} />
          <View className="flex-row flex-wrap gap-2">
            <CapsuleButton
              label={t('listing.description.use')}
              variant="accent"
              size="small"
              onPress={() => take(suggestion)}
            />
            <CapsuleButton
              label={t('common.close')}
              variant="quiet"
              size="small"
              onPress={dismiss}
            />
          </View>
        </Card>
      ) : (
        <OnlineButton
          label={t('listing.description.suggest')}
          variant="accent"
          icon={Sparkles}
          busy={busy}
          onPress={ask}
        />
      )}
    </>
  );
}
