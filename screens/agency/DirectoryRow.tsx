import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Contact } from '@shopbell/shared/api/agencies';
import { Badge } from '../../components/Badge';
import { Detail } from '../../components/Detail';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/api/useOnline';
import { InviteStatus } from '../invites/InviteStatus';

interface Props {
  name: string;
  details: (string | null | undefined)[];
  /** The person whose invitation or change of address the row shows. */
  contact: Contact | null;
  resend: { to: (email: string) => void; busy: boolean };
  onEdit: () => void;
  onRemove?: () => void;
  badges?: ReactNode;
  /** Small buttons. */
  actions?: ReactNode;
}

export function DirectoryRow({
  name,
  details,
  contact,
  resend,
  onEdit,
  onRemove,
  badges,
  actions,
}: Props) {
  const { t } = useTranslation();
  const tool = { tone: 'muted', disabled: !useOnline() } as const;
  const detail = details.filter(Boolean).join('\n');
  return (
    <View testID="directory-row" className="gap-2 py-3">
      <View className="-mr-3 flex-row items-start">
        <View className="min-h-11 flex-1 justify-center">
          <Text weight="semibold">{name}</Text>
          <Detail text={detail} />
        </View>
        <IconButton
          {...tool}
          icon={Pencil}
          label={`${t('common.edit')}: ${name}`}
          onPress={onEdit}
        />
        {onRemove && (
          <IconButton
            {...tool}
            icon={Trash2}
            label={`${t('agency.removal.action')}: ${name}`}
            onPress={onRemove}
          />
        )}
      </View>
      {badges || contact?.invite || contact?.requestedEmail ? (
        <View className="flex-row flex-wrap gap-1.5">
          {badges}
          {contact && <ContactState contact={contact} resend={resend} />}
        </View>
      ) : null}
      {actions ? <View className="-mr-4 flex-row flex-wrap py-1">{actions}</View> : null}
    </View>
  );
}

function ContactState({
  contact: { email, invite, requestedEmail },
  resend,
}: Pick<Props, 'resend'> & { contact: Contact }) {
  const { t } = useTranslation();
  if (requestedEmail)
    return <Badge mood="brand" label={t('agency.contact.awaiting', { email: requestedEmail })} />;
  if (!invite) return null;
  return (
    <View className="-my-3 max-w-full">
      <InviteStatus state={invite} resending={resend.busy} onResend={() => resend.to(email)} />
    </View>
  );
}
