import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  staffApi,
  StaffInput,
  type Grant,
  type StaffMember,
  type StaffSaved,
} from '@shopbell/shared/api/staff';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';

export const firstGrantIn = (shopId: string): Grant => ({ shopId, permissions: ['reviews'] });

export function useStaffEditor(shopId: string) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [isNew, setNew] = useState(true);
  const blank = { email: '', grants: [firstGrantIn(shopId)] };

  function report({ inviteSent }: StaffSaved) {
    setOpen(false);
    if (inviteSent === false) toast.failed(t('invites.notSent'));
    else toast.done(t(inviteSent ? 'invites.sent' : 'common.saved'));
  }

  const save = useAction(isNew ? staffApi.add : staffApi.change, {
    refreshes: [staffApi.list],
    onSuccess: report,
  });
  const form = useForm({
    shape: StaffInput,
    initialValues: blank,
    submit: input => save.perform({ ...input, shopId }),
  });

  return {
    form,
    isOpen,
    isNew,
    open: (member?: StaffMember) => {
      form.reset(member ? { email: member.email, grants: member.places } : blank);
      setNew(!member);
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}
