import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PostEditing } from '../../hooks/posts/usePostEditor';
import { OnlineButton } from '../common/OnlineButton';
import { ScheduleSheet } from './ScheduleSheet';

export function PublishBar({ editor, ready }: { editor: PostEditing; ready: boolean }) {
  const { t } = useTranslation();
  const [scheduling, setScheduling] = useState(false);
  const { state, scheduledAt } = editor.post ?? {};

  if (state === 'published') {
    return (
      <OnlineButton
        label={t('posts.update')}
        disabled={!ready || !editor.changed}
        busy={editor.saving}
        onPress={editor.save}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <OnlineButton
        variant="secondary"
        label={t(state === 'scheduled' ? 'posts.schedule.change' : 'posts.schedule.open')}
        disabled={!ready}
        onPress={() => setScheduling(true)}
        className="grow"
      />
      <OnlineButton
        label={t(state === 'failed' ? 'posts.retry' : 'posts.publishNow')}
        disabled={!ready}
        busy={editor.publishing && !scheduling}
        onPress={editor.publishNow}
        className="grow-[3]"
      />
      <ScheduleSheet
        open={scheduling}
        onClose={() => setScheduling(false)}
        current={state === 'scheduled' ? scheduledAt : null}
        schedule={editor.schedule}
      />
    </View>
  );
}
