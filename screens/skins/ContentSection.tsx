import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { skinLimits, type Skin } from '@shopbell/shared/api/skins';
import { makeReadable, paletteOf } from '@shopbell/shared/skins/colors';
import { InputField } from '../../components/fields/InputField';
import { LinesField } from '../../components/fields/LinesField';
import { TitledSection } from '../../components/TitledSection';
import type { SkinForm } from '../../hooks/skins/useSkinForm';
import { PaletteScope } from '../../theme/PaletteScope';
import { AgencyCard } from './AgencyCard';
import { ArtworkField } from './ArtworkField';

export function ContentSection({ form, preview }: { form: SkinForm; preview: Skin }) {
  const { t } = useTranslation();
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const logo = form.field('logoId');
  const banners = form.field('bannerIds');
  return (
    <TitledSection title={t('skins.content.title')} detail={t('skins.content.detail')}>
      <PaletteScope palette={paletteOf(makeReadable(preview.colors), mode)}>
        <AgencyCard skin={preview} inert />
      </PaletteScope>
      <ArtworkField
        kind="logo"
        most={1}
        urls={preview.logoUrl ? [preview.logoUrl] : []}
        onAdd={logo.onChange}
        onRemove={() => logo.onChange(null)}
      />
      <InputField {...form.field('subtitle')} label={t('skins.content.subtitle')} />
      <LinesField
        {...form.field('notices')}
        label={t('skins.content.notices')}
        hint={t('skins.content.lines', { most: skinLimits.notices })}
      />
      <LinesField
        {...form.field('links')}
        label={t('skins.content.links')}
        hint={t('skins.content.lines', { most: skinLimits.links })}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ArtworkField
        kind="banner"
        most={skinLimits.banners}
        urls={preview.banners}
        onAdd={id => banners.onChange([...banners.value, id])}
        onRemove={removed =>
          banners.onChange(banners.value.filter((_, place) => place !== removed))
        }
      />
    </TitledSection>
  );
}
