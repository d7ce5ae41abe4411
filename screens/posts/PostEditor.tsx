import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostContentInput, type Post } from '@shopbell/shared/api/posts';
import { checkInput } from '@shopbell/shared/input/check-input';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/ShopsContext';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { useIllustration } from '../../hooks/posts/useIllustration';
import { usePostDrafting } from '../../hooks/posts/usePostDrafting';
import { usePostEditor } from '../../hooks/posts/usePostEditor';
import { useLeave } from '../../hooks/useLeave';
import { OnlineButton } from '../common/OnlineButton';
import { Screen } from '../common/Screen';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { OpenOnGoogle } from './OpenOnGoogle';
import { PictureChoice } from './PictureChoice';
import { PostRemoval } from './PostRemoval';
import { PostStatus } from './PostStatus';
import { PostText } from './PostText';
import { PublishBar } from './PublishBar';

export function PostEditor({ opened }: { opened?: Post }) {
  const { t } = useTranslation();
  const leave = useLeave();
  const editor = usePostEditor(opened, leave);
  const { post, text, picture, change } = editor;
  const setText = (typed: string) => change({ text: typed });
  const drafting = usePostDrafting(text, setText);
  const illustration = useIllustration(text, image =>
    change({ picture: { ...image, kind: 'illustration' } }),
  );
  const upload = useImageUpload({ shopId: useShop().id }, image => {
    illustration.setWanted(false);
    change({ picture: { ...image, kind: 'photo' } });
  });

  const sending = editor.saving || editor.publishing;
  const busy = sending || drafting.busy || illustration.busy || upload.busy;
  const ready = !busy && checkInput(PostContentInput, { text }).ok;

  return (
    <Screen
      title={t(post ? 'posts.title' : 'posts.newTitle')}
      actions={
        <View className="-mr-3">
          {post?.state === 'published' ? (
            <OpenOnGoogle url={post.externalUrl} />
          ) : (
            <OnlineButton
              variant="quiet"
              size="small"
              label={t('common.save')}
              disabled={!ready || !editor.changed}
              busy={editor.saving}
              onPress={editor.save}
            />
          )}
        </View>
      }
      footer={<PublishBar editor={editor} ready={ready} />}
    >
      <Scroll>
        {post ? <PostStatus post={post} /> : null}
        {post?.error ? (
          <Notice
            mood={post.state === 'draft' ? 'neutral' : 'danger'}
            message={t(`posts.problems.${post.error}`)}
          />
        ) : null}
        <PostText text={text} onChange={setText} drafting={drafting} locked={sending} />
        <PictureChoice
          picture={picture}
          onRemove={() => change({ picture: null })}
          upload={upload}
          illustration={illustration}
          locked={sending}
        />
        {post ? <PostRemoval post={post} onDeleting={editor.discard} onDeleted={leave} /> : null}
      </Scroll>
      <UnsavedGuard when={editor.changed} onDiscard={editor.discard} />
    </Screen>
  );
}
