import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { permissions, type Permission } from '@shopbell/shared/api/shops';
import type { Grant, ShopChoice } from '@shopbell/shared/api/staff';
import { CapsuleButton } from '../../components/CapsuleButton';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useOverlay } from '../../components/overlays/useOverlay';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { firstGrantIn } from '../../hooks/staff/useStaffEditor';

interface Props {
  shops: ShopChoice[];
  value: Grant[];
  onChange: (grants: Grant[]) => void;
}

/** The shops that one person works in, each with its own permissions. */
export function GrantFields({ shops, value: grants, onChange }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const others = shops.filter(({ id }) => !grants.some(({ shopId }) => shopId === id));
  return (
    <>
      {grants.map(grant => (
        <ShopPermissions
          key={grant.shopId}
          name={shops.find(({ id }) => id === grant.shopId)?.name}
          granted={grant.permissions}
          onChange={granted =>
            onChange(
              grants.map(each => (each === grant ? { ...grant, permissions: granted } : each)),
            )
          }
          onDrop={
            grants.length > 1 ? () => onChange(grants.filter(each => each !== grant)) : undefined
          }
        />
      ))}
      {others.length > 0 && (
        <CapsuleButton
          variant="accent"
          size="small"
          icon={Plus}
          label={t('staff.addShop')}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        {...sheet}
        label={t('staff.addShop')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onChange={(shopId: string) => onChange([...grants, firstGrantIn(shopId)])}
      />
    </>
  );
}

interface ShopProps {
  name?: string;
  granted: Permission[];
  onChange: (granted: Permission[]) => void;
  onDrop?: () => void;
}

function ShopPermissions({ name, granted, onChange, onDrop }: ShopProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name}>
      <View className="min-h-11 flex-row items-center gap-1">
        <Text role="heading" weight="bold" className="flex-1">
          {name}
        </Text>
        {onDrop && (
          <IconButton
            icon={Trash2}
            tone="muted"
            label={t('staff.dropShop', { name })}
            onPress={onDrop}
            className="-mr-3"
          />
        )}
      </View>
      <RowGroup>
        {permissions.map(permission => (
          <SwitchRow
            key={permission}
            label={t(`staff.permissions.${permission}.name`)}
            detail={t(`staff.permissions.${permission}.detail`)}
            value={granted.includes(permission)}
            onChange={on =>
              onChange(
                permissions.filter(each => (each === permission ? on : granted.includes(each))),
              )
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
