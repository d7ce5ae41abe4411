import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { OnlineButton } from '../../common/OnlineButton';

interface Props {
  reply: string;
  busy: boolean;
  disabled: boolean;
  /** Gets the reply that was on screen at the first tap, whatever came in behind the dialog. */
  onDelete: (shownReply: string) => void;
}

export function DeleteReplyButton({ reply, onDelete, ...state }: Props) {
  const { t } = useTranslation();
  const [askedAbout, setAskedAbout] = useState<string>();
  return (
    <>
      <OnlineButton
        {...state}
        variant="quietDanger"
        label={t('common.delete')}
        onPress={() => setAskedAbout(reply)}
      />
      <ConfirmDialog
        destructive
        open={askedAbout !== undefined}
        onClose={() => setAskedAbout(undefined)}
        title={t('reply.removal.title')}
        message={t('reply.removal.message')}
        confirmLabel={t('reply.removal.confirm')}
        onConfirm={() => onDelete(askedAbout ?? reply)}
      />
    </>
  );
}
