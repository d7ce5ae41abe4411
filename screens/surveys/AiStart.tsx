import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/charts/Panel';
import { AiRequest } from '../common/AiRequest';

export function AiStart({ busy, onDraft }: { busy: boolean; onDraft: (focus: string) => void }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('surveys.ai.title')} detail={t('surveys.ai.detail')}>
      <AiRequest
        label={t('surveys.ai.focus')}
        example={t('surveys.ai.example')}
        action={t('surveys.ai.action')}
        busy={busy}
        onAsk={onDraft}
      />
    </Panel>
  );
}
