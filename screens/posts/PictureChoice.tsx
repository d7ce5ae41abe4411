import ImagePlus from 'lucide-react-native/icons/image-plus';
import Palette from 'lucide-react-native/icons/palette';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_HEADLINE_LENGTH } from '@shopbell/shared/api/posts';
import { InputField } from '../../components/fields/InputField';
import { IconButton } from '../../components/IconButton';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Spinner } from '../../components/Spinner';
import { TitledSection } from '../../components/TitledSection';
import { useOnline } from '../../hooks/api/useOnline';
import type { useImageUpload } from '../../hooks/media/useImageUpload';
import type { Illustrating } from '../../hooks/posts/useIllustration';
import type { Picture } from '../../hooks/posts/usePostEditor';
import { OnlineButton } from '../common/OnlineButton';
import { UploadProblem } from '../common/UploadProblem';
import { PostPicture } from './PostPicture';

interface Props {
  picture: Picture | null;
  onRemove: () => void;
  upload: ReturnType<typeof useImageUpload>;
  illustration: Illustrating;
  locked: boolean;
}

export function PictureChoice({ picture, onRemove, upload, illustration, locked }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <TitledSection title={t('posts.picture.title')}>
      {picture ? (
        <View>
          <PostPicture url={picture.url} />
          <IconButton
            raised
            icon={X}
            label={t('posts.picture.remove')}
            disabled={locked}
            onPress={onRemove}
            className="absolute right-2 top-2"
          />
        </View>
      ) : null}
      <UploadProblem upload={upload} />
      <RowGroup>
        <ListRow
          icon={ImagePlus}
          label={t('posts.picture.choosePhoto')}
          trailing={upload.busy ? <Spinner /> : undefined}
          disabled={locked || upload.busy || !online}
          onPress={upload.choose}
        />
        <View>
          <SwitchRow
            icon={Palette}
            label={t('posts.illustration.switch')}
            value={illustration.wanted}
            onChange={illustration.setWanted}
            disabled={locked}
          />
          {illustration.wanted && <IllustrationOrder illustration={illustration} />}
        </View>
      </RowGroup>
    </TitledSection>
  );
}

function IllustrationOrder({ illustration }: { illustration: Illustrating }) {
  const { t } = useTranslation();
  const { headline, problem, busy, isDrawn, draw } = illustration;
  const nextStep = isDrawn ? 'posts.illustration.redraw' : 'posts.illustration.draw';
  return (
    <View className="gap-3 pb-4">
      <InputField
        label={t('posts.illustration.headline')}
        hint={t('posts.illustration.headlineHint', { limit: MAX_HEADLINE_LENGTH })}
        {...headline}
      />
      {problem ? <Notice mood="danger" message={problem} /> : null}
      {busy && !problem ? <Notice message={t('posts.illustration.drawing')} /> : null}
      <OnlineButton
        variant="accent"
        size="small"
        label={t(problem ? 'common.retry' : nextStep)}
        busy={busy}
        onPress={draw}
      />
    </View>
  );
}
