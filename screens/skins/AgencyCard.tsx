import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Skin } from '@shopbell/shared/api/skins';
import { isBlank } from '@shopbell/shared/text';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Monogram } from '../../components/Monogram';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { links } from '../../services/native/links';
import { lightPalette } from '../../theme/palettes';
import { siteName } from './siteName';

const images = StyleSheet.create({
  // On white in dark mode too, where a dark logo would vanish.
  logo: { width: 52, height: 52, borderRadius: 14, backgroundColor: lightPalette.surface },
  banner: { width: '100%', aspectRatio: 3, borderRadius: 14 },
});

const filled = (lines: string[]) => [...new Set(lines)].filter(line => !isBlank(line));

interface Props {
  skin: Skin;
  /** For a preview, whose links have not been checked yet. */
  inert?: boolean;
}

export function AgencyCard({ skin, inert }: Props) {
  const { t } = useTranslation();
  const { agencyName, logoUrl, subtitle, notices, banners } = skin;
  const addresses = filled(skin.links);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {logoUrl ? (
          <Image aria-hidden source={{ uri: logoUrl }} resizeMode="contain" style={images.logo} />
        ) : (
          <Monogram name={agencyName} />
        )}
        <View className="flex-1">
          <Text role="heading" variant="section">
            {agencyName}
          </Text>
          <Detail text={subtitle} />
        </View>
      </View>
      {filled(notices).map(notice => (
        <Notice key={notice} mood="brand" icon={Megaphone} message={notice} />
      ))}
      {banners.map(uri => (
        <Image
          key={uri}
          aria-label={t('skins.banner.from', { agency: agencyName })}
          accessible
          source={{ uri }}
          style={images.banner}
        />
      ))}
      {addresses.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {addresses.map(url => (
            <CapsuleButton
              key={url}
              label={siteName(url)}
              icon={ExternalLink}
              variant="accent"
              size="small"
              className="max-w-full grow"
              onPress={() => inert || void links.open(url)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
