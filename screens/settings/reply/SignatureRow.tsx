import { useTranslation } from 'react-i18next';
import { InputField } from '../../../components/fields/InputField';
import { ListRow } from '../../../components/ListRow';
import type { VoiceSettings } from '../../../hooks/voice/useReplySettings';
import { useVoiceForm } from '../../../hooks/voice/useVoiceForm';
import { FormSheet } from '../../common/FormSheet';

interface Props {
  settings: VoiceSettings;
  disabled: boolean;
}

export function SignatureRow({ settings, disabled }: Props) {
  const { t } = useTranslation();
  const { sheet, edit } = useVoiceForm(settings, ({ signature }) => ({ signature }));
  return (
    <>
      <ListRow
        label={t('voice.signature.title')}
        detail={settings.voice.signature || t('voice.signature.none')}
        disabled={disabled}
        onPress={edit}
      />
      <FormSheet {...sheet} title={t('voice.signature.title')}>
        <InputField
          {...sheet.form.field('signature')}
          label={t('voice.signature.entry')}
          hint={t('voice.signature.hint')}
          placeholder={t('voice.signature.example')}
          multiline
          autoFocus
        />
      </FormSheet>
    </>
  );
}
