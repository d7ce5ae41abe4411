import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { OnlineButton } from '../common/OnlineButton';
import { UploadProblem } from '../common/UploadProblem';

const thumbnails = { logo: { width: 44, height: 44 }, banner: { width: 132, height: 44 } };

interface Props {
  kind: keyof typeof thumbnails;
  most: number;
  urls: string[];
  onAdd: (imageId: string) => void;
  onRemove: (place: number) => void;
}

export function ArtworkField({ kind, most, urls, onAdd, onRemove }: Props) {
  const { t } = useTranslation();
  const upload = useImageUpload('agency', ({ id }) => onAdd(id));
  return (
    <FieldFrame label={t(`skins.${kind}.label`)} hint={t(`skins.${kind}.hint`)}>
      {urls.map((uri, place) => (
        <View
          key={uri}
          className="flex-row items-center justify-between rounded-field border border-rule bg-surface p-2"
        >
          <Image aria-hidden source={{ uri }} resizeMode="contain" style={thumbnails[kind]} />
          <IconButton
            icon={X}
            tone="muted"
            label={t(`skins.${kind}.remove`, { place: place + 1 })}
            onPress={() => onRemove(place)}
          />
        </View>
      ))}
      {urls.length < most && (
        <OnlineButton
          label={t(`skins.${kind}.add`)}
          icon={ImagePlus}
          variant="accent"
          size="small"
          busy={upload.busy}
          onPress={upload.choose}
        />
      )}
      <UploadProblem upload={upload} />
    </FieldFrame>
  );
}
