import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_LEAD_MINUTES, PublishInput } from '@shopbell/shared/api/posts';
import { addDays } from '@shopbell/shared/numbers/calendar';
import { DateField } from '../../components/fields/DateField';
import { TimeField } from '../../components/fields/TimeField';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { Sheet } from '../../components/overlays/Sheet';
import { useShop } from '../../contexts/ShopsContext';
import { useForm } from '../../hooks/api/useForm';
import { wallClock } from '../../utils/wallClock';
import { SubmitButton } from '../common/SubmitButton';

const SUGGESTED_TIME = '10:00';

interface Props extends OverlayProps {
  current?: string | null;
  schedule: (when: PublishInput) => Promise<unknown>;
}

export function ScheduleSheet({ current, schedule, ...overlay }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useShop();
  const [today] = useState(() => wallClock(new Date(), timeZone).slice(0, 10));
  const form = useForm({
    shape: PublishInput,
    initialValues: {
      scheduledAt: current
        ? wallClock(current, timeZone)
        : `${addDays(today, 1)}T${SUGGESTED_TIME}`,
    },
    submit: when => schedule(when).then(overlay.onClose),
  });
  const { value, error, onChange } = form.field('scheduledAt');
  const [day = '', time = ''] = value.split('T');

  return (
    <Sheet
      {...overlay}
      title={t('posts.schedule.title')}
      footer={<SubmitButton form={form} label={t('posts.schedule.confirm')} />}
    >
      <DateField
        label={t('posts.schedule.date')}
        value={day}
        earliest={today}
        onChange={picked => onChange(`${picked}T${time}`)}
      />
      <TimeField
        label={t('posts.schedule.time')}
        hint={t('posts.schedule.hint', { minutes: MIN_LEAD_MINUTES })}
        error={error}
        value={time}
        onChange={picked => onChange(`${day}T${picked}`)}
      />
    </Sheet>
  );
}
