import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitList } from '@shopbell/shared/keywords/lists';
import { EntryRow } from '../../../components/EntryRow';
import { InputField } from '../../../components/fields/InputField';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TitledSection } from '../../../components/TitledSection';
import { useOnline } from '../../../hooks/api/useOnline';
import type { VoiceSettings } from '../../../hooks/voice/useReplySettings';
import { useVoiceForm } from '../../../hooks/voice/useVoiceForm';
import { FormSheet } from '../../common/FormSheet';

interface Props {
  name: 'facts' | 'avoidWords';
  settings: VoiceSettings;
}

export function VoiceList({ name, settings }: Props) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const entries = settings.voice[name];
  const holdsSentences = name === 'facts';
  const [place, setPlace] = useState(0);
  const { sheet, edit } = useVoiceForm(settings, checked => ({
    [name]: holdsSentences ? checked[name] : checked[name].flatMap(splitList),
  }));
  const list = sheet.form.field(name);

  function editAt(index: number, texts: string[]) {
    setPlace(index);
    edit({ [name]: texts });
  }

  return (
    <TitledSection title={t(`voice.${name}.title`)} detail={t(`voice.${name}.intro`)}>
      <RowGroup>
        {entries.map((text, index) => (
          <EntryRow
            key={text}
            text={text}
            deleteQuestion={t(`voice.${name}.deleteQuestion`)}
            disabled={disabled}
            onEdit={() => editAt(index, entries)}
            onDelete={() => settings.change({ [name]: entries.filter(each => each !== text) })}
          />
        ))}
        <ListRow
          icon={Plus}
          label={t(`voice.${name}.add`)}
          disabled={disabled}
          onPress={() => editAt(entries.length, [...entries, ''])}
        />
      </RowGroup>
      <FormSheet {...sheet} title={t(`voice.${name}.title`)}>
        <InputField
          label={t(`voice.${name}.entry`)}
          placeholder={t(`voice.${name}.example`)}
          value={list.value[place] ?? ''}
          error={list.error}
          onChange={text => list.onChange(list.value.map((old, at) => (at === place ? text : old)))}
          onSubmitEditing={holdsSentences ? undefined : sheet.form.submit}
          multiline={holdsSentences}
          autoFocus
        />
      </FormSheet>
    </TitledSection>
  );
}
