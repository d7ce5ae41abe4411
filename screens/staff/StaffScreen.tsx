import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { staffApi } from '@shopbell/shared/api/staff';
import { Placard } from '../../components/Placard';
import { Text } from '../../components/Text';
import { useShops } from '../../contexts/ShopsContext';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { usePages } from '../../hooks/api/usePages';
import { useStaffEditor } from '../../hooks/staff/useStaffEditor';
import type { StackParams } from '../../navigation/types';
import { required } from '../../utils/required';
import { OnlineButton } from '../common/OnlineButton';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { StaffRow } from './StaffRow';
import { StaffSheet } from './StaffSheet';

export function StaffScreen({ route }: { route: { params?: StackParams['Staff'] } }) {
  const { t } = useTranslation();
  const { current } = useShops();
  const shopId = required(route.params?.shopId ?? current?.id, 'a shop');
  const members = usePages(staffApi.list, { shopId });
  const choices = useEndpoint(staffApi.shopChoices, { shopId });
  const editor = useStaffEditor(shopId);
  const shop = choices.data?.shops.find(({ id }) => id === shopId);
  return (
    <Screen
      title={t('more.rows.Staff')}
      header={shop && <Text weight="bold">{shop.name}</Text>}
      footer={<OnlineButton icon={UserPlus} label={t('staff.invite')} onPress={editor.open} />}
    >
      <PagedList
        query={members}
        header={
          members.data?.length ? (
            <Text variant="small" tone="muted">
              {t('staff.tapToEdit')}
            </Text>
          ) : undefined
        }
        row={member => <StaffRow member={member} onEdit={() => editor.open(member)} />}
        empty={
          <Placard icon={Users} title={t('staff.empty.title')} message={t('staff.empty.message')} />
        }
      />
      <StaffSheet editor={editor} choices={choices} />
    </Screen>
  );
}
