import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/charts/Panel';
import { InputField } from '../../components/fields/InputField';
import { OnlineButton } from '../common/OnlineButton';

export function AiStart({ busy, onDraft }: { busy: boolean; onDraft: (focus: string) => void }) {
  const { t } = useTranslation();
  const [focus, setFocus] = useState('');
  return (
    <Panel title={t('surveys.ai.title')} detail={t('surveys.ai.detail')}>
      <InputField
        label={t('surveys.ai.focus')}
        placeholder={t('surveys.ai.example')}
        value={focus}
        onChange={setFocus}
      />
      <OnlineButton
        label={t('surveys.ai.action')}
        icon={Sparkles}
        variant="accent"
        busy={busy}
        onPress={() => onDraft(focus)}
      />
    </Panel>
  );
}
