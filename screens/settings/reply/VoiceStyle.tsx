import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { replyLengths, tones } from '@shopbell/shared/api/voice';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { SwitchRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Segments } from '../../../components/Segments';
import { TitledSection } from '../../../components/TitledSection';
import { useOnline } from '../../../hooks/api/useOnline';
import type { VoiceSettings } from '../../../hooks/voice/useReplySettings';
import { SignatureRow } from './SignatureRow';

export function VoiceStyle({ settings }: { settings: VoiceSettings }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const { voice, change } = settings;
  return (
    <TitledSection title={t('voice.style.title')} detail={t('voice.style.intro')}>
      <RowGroup>
        <View className="gap-3 py-4">
          <FieldFrame label={t('voice.style.tone')}>
            <Segments
              label={t('voice.style.tone')}
              options={tones.map(value => ({ value, label: t(`voice.style.tones.${value}`) }))}
              value={voice.tone}
              disabled={disabled}
              onChange={tone => change({ tone })}
            />
          </FieldFrame>
          <FieldFrame label={t('voice.style.length')}>
            <Segments
              label={t('voice.style.length')}
              options={replyLengths.map(value => ({
                value,
                label: t(`voice.style.lengths.${value}`),
              }))}
              value={voice.length}
              disabled={disabled}
              onChange={length => change({ length })}
            />
          </FieldFrame>
        </View>
        <SwitchRow
          label={t('voice.style.useReviewerName')}
          value={voice.useReviewerName}
          disabled={disabled}
          onChange={useReviewerName => change({ useReviewerName })}
        />
        <SignatureRow settings={settings} disabled={disabled} />
      </RowGroup>
    </TitledSection>
  );
}
