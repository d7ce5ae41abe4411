import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffMember, StaffPlace } from '@shopbell/shared/api/staff';
import { BinButton } from '../../components/BinButton';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOnline } from '../../hooks/api/useOnline';
import { useStaffActions } from '../../hooks/staff/useStaffActions';
import { InviteStatus } from '../invites/InviteStatus';
import { PermissionSummary } from './PermissionSummary';

const breakable = (email: string) => email.replace('@', '\u200b@');

export function StaffRow({
  member: { email, places },
  onEdit,
}: {
  member: StaffMember;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const { resend, remove } = useStaffActions();
  const [here, ...elsewhere] = places;
  if (!here) return null;

  const { shopId, shopName, permissions, invite } = here;
  return (
    <View className="py-3">
      <View className="flex-row gap-1">
        <Touchable
          accessibilityHint={t('staff.edit')}
          onPress={() => onEdit()}
          className="flex-1 flex-row gap-3"
        >
          <Monogram name={email} />
          <View className="flex-1">
            <Text weight="semibold">{breakable(email)}</Text>
            <PermissionSummary granted={permissions} />
            {elsewhere.length > 0 && <OtherShops places={elsewhere} />}
          </View>
        </Touchable>
        <BinButton
          tone="muted"
          label={`${t('staff.remove.action')}: ${email}`}
          disabled={!online || remove.busy}
          className="-mr-3"
          title={t('staff.remove.title')}
          message={t('staff.remove.message', { email, shop: shopName })}
          confirmLabel={t('staff.remove.action')}
          onConfirm={() => remove.run({ shopId, email })}
        />
      </View>
      {places.some(place => place.invite) && (
        <View className="-mb-2 pl-14">
          <InviteStatus
            state={invite}
            resending={resend.busy}
            onResend={() => resend.run({ shopId, email })}
          />
        </View>
      )}
    </View>
  );
}

function OtherShops({ places }: { places: StaffPlace[] }) {
  const { t } = useTranslation();
  const names = places.map(({ shopName: name, invite }) =>
    invite ? t('staff.pendingAt', { name, state: t(`invites.states.${invite}`) }) : name,
  );
  return (
    <Text variant="small" tone="muted" numberOfLines={3}>
      {t('staff.alsoAt', { shops: names.join(' · ') })}
    </Text>
  );
}
