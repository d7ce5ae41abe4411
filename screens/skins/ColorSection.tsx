import { useTranslation } from 'react-i18next';
import { makeReadable, unreadableColor } from '@shopbell/shared/skins/colors';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Notice } from '../../components/Notice';
import { TitledSection } from '../../components/TitledSection';
import { ColorPicker, type ColorsProps } from './ColorPicker';
import { ColorPreview } from './ColorPreview';

export function ColorSection({ value: colors, onChange }: ColorsProps) {
  const { t } = useTranslation();
  const culprit = unreadableColor(colors);
  return (
    <TitledSection title={t('skins.colors.title')} detail={t('skins.colors.detail')}>
      <ColorPreview colors={colors} />
      <ColorPicker value={colors} onChange={onChange} />
      {culprit ? (
        <Notice mood="danger" message={t(`skins.unreadable.${culprit}`)}>
          <CapsuleButton
            label={t('skins.unreadable.fix')}
            variant="secondary"
            size="small"
            onPress={() => onChange(makeReadable(colors))}
          />
        </Notice>
      ) : null}
    </TitledSection>
  );
}
