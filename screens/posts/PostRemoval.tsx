import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { postsApi, type Post } from '@shopbell/shared/api/posts';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../components/overlays/useOverlay';
import { RowGroup } from '../../components/RowGroup';
import { Spinner } from '../../components/Spinner';
import { useAction } from '../../hooks/api/useAction';
import { useOnline } from '../../hooks/api/useOnline';

interface Props {
  post: Post;
  onDeleting: () => void;
  onDeleted: () => void;
}

/** The ways to take a post back: off the schedule, or away altogether. */
export function PostRemoval({ post: { id: postId, state }, onDeleting, onDeleted }: Props) {
  const { t } = useTranslation();
  const [dialog, ask] = useOverlay();
  const unschedule = useAction(postsApi.unschedule, {
    refreshes: [postsApi.list, postsApi.read],
    doneMessage: t('posts.schedule.cancelled'),
  });
  const remove = useAction(postsApi.remove, {
    refreshes: [postsApi.list],
    doneMessage: t('posts.remove.done'),
    onSuccess: onDeleted,
  });
  const disabled = !useOnline() || unschedule.busy || remove.busy;

  function confirm() {
    onDeleting();
    remove.run({ postId });
  }

  return (
    <>
      <RowGroup>
        {state === 'scheduled' && (
          <ListRow
            icon={CalendarX}
            label={t('posts.schedule.cancel')}
            trailing={unschedule.busy && <Spinner />}
            disabled={disabled}
            onPress={() => unschedule.run({ postId })}
          />
        )}
        <ListRow
          destructive
          icon={Trash2}
          label={t('posts.remove.action')}
          trailing={remove.busy && <Spinner />}
          disabled={disabled}
          onPress={ask}
        />
      </RowGroup>
      <ConfirmDialog
        {...dialog}
        title={t('posts.remove.title')}
        message={t(state === 'published' ? 'posts.remove.fromGoogle' : 'posts.remove.forGood')}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={confirm}
      />
    </>
  );
}
