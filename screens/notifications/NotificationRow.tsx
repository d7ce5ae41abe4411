import { clsx } from 'clsx';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import Store from 'lucide-react-native/icons/store';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification, NotificationKind } from '@shopbell/shared/api/notifications';
import { Icon, type Glyph } from '../../components/Icon';
import { moods, type Mood } from '../../components/moods';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';

const looks: Record<NotificationKind, [Glyph, Mood]> = {
  new_review: [MessageSquareText, 'brand'],
  review_flagged: [Flag, 'danger'],
  review_below_threshold: [Flag, 'caution'],
  review_worsened: [Flag, 'danger'],
  morning_bundle: [Sunrise, 'brand'],
  reply_reminder: [Clock, 'caution'],
  reply_rejected: [MessageSquareX, 'danger'],
  backlog_imported: [Download, 'positive'],
  link_broken: [Unlink, 'danger'],
  link_stalled: [Unlink, 'caution'],
  link_taken_over: [Unlink, 'danger'],
  post_failed: [Megaphone, 'danger'],
  post_rejected: [Megaphone, 'danger'],
  post_awaiting_approval: [Megaphone, 'brand'],
  listing_changed: [Store, 'caution'],
};

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, body, shopName, sentAt, seen } = notification;
  const [glyph, mood] = looks[kind];
  const { ground, tone } = moods[mood];
  return (
    <Touchable testID="notification-row" className="flex-row gap-3 py-3.5" onPress={onPress}>
      <View className={clsx('h-10 w-10 items-center justify-center rounded-full', ground)}>
        <Icon glyph={glyph} tone={tone} size={18} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight={seen ? undefined : 'semibold'} className="text-left">
          {body}
        </Text>
        <Text variant="caption" tone="muted" className="text-left">
          {shopName} · {formats.ago(sentAt)}
        </Text>
      </View>
      <View className="w-2 pt-2">
        {!seen && (
          <View
            role="img"
            aria-label={t('notifications.new')}
            className="h-2 w-2 rounded-full bg-brand"
          />
        )}
      </View>
    </Touchable>
  );
}
