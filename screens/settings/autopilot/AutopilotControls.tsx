import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BACKFILL_PER_DAY, type Autopilot } from '@shopbell/shared/api/autopilot';
import { Footnote } from '../../../components/charts/Footnote';
import { SwitchRow } from '../../../components/ListRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { RowGroup } from '../../../components/RowGroup';
import { useOnline } from '../../../hooks/api/useOnline';
import { useAutopilotChanges } from '../../../hooks/autopilot/useAutopilot';
import { TargetRow } from './TargetRow';

export function AutopilotControls({ saved }: { saved: Autopilot }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const { settings, change } = useAutopilotChanges(saved);
  const [dialog, ask] = useOverlay();
  return (
    <View className="gap-2">
      <RowGroup>
        <SwitchRow
          label={t('autopilot.enabled.label')}
          detail={t('autopilot.enabled.detail')}
          value={settings.enabled}
          disabled={disabled}
          onChange={on => (on ? ask() : change({ enabled: false }))}
        />
        <TargetRow
          minStars={settings.minStars}
          disabled={disabled}
          onChange={minStars => change({ minStars })}
        />
        <SwitchRow
          label={t('autopilot.backfill.label')}
          detail={t('autopilot.backfill.detail', { limit: BACKFILL_PER_DAY })}
          value={settings.backfill}
          disabled={disabled}
          onChange={backfill => change({ backfill })}
        />
      </RowGroup>
      <Footnote>{t('autopilot.neverAnswers')}</Footnote>
      <ConfirmDialog
        {...dialog}
        title={t('autopilot.consent.title')}
        message={t('autopilot.consent.message')}
        confirmLabel={t('autopilot.consent.confirm')}
        onConfirm={() => change({ enabled: true, confirmed: true })}
      />
    </View>
  );
}
