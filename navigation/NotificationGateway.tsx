import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '@shopbell/shared/api/notifications';
import { useShops } from '../contexts/ShopsContext';
import { usePushDelivery } from '../hooks/notifications/usePushDelivery';
import { useMarkSeen } from '../hooks/notifications/useSeen';
import { pushChannel } from '../services/push/channel';
import { toast } from '../services/toast';
import { leaveForms } from '../services/unsavedForms';
import { pushSubjectOf } from './notificationSubjects';
import { rootNavigation } from './rootNavigation';

/** Receives notifications, and takes whoever opens one to its shop and its subject. */
export function NotificationGateway() {
  const { t } = useTranslation();
  const { shops, current, switchTo } = useShops();
  const markSeen = useMarkSeen();
  const [opening, setOpening] = useState<Notification>();
  usePushDelivery();

  const open = useEffectEvent((notification: Notification) => {
    if (!shops.some(({ id }) => id === notification.shopId))
      return toast.failed(t('notifications.shopClosed'));
    const goThere = () => {
      if (!notification.seen) markSeen(notification.id);
      switchTo(notification.shopId);
      setOpening(notification);
    };
    if (notification.shopId === current?.id) goThere();
    else leaveForms(goThere);
  });
  useEffect(() => pushChannel.onOpen(notification => open(notification)), []);

  // Each shop has a navigator of its own, which exists only after the switch.
  useEffect(() => {
    if (!opening || opening.shopId !== current?.id) return;
    const showSubject = () => {
      rootNavigation.dispatch(pushSubjectOf(opening));
      setOpening(undefined);
    };
    if (!rootNavigation.isReady()) return rootNavigation.addListener('ready', showSubject);
    showSubject();
  }, [opening, current?.id]);

  return null;
}
