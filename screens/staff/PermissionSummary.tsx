import { useTranslation } from 'react-i18next';
import { permissions, type Permission } from '@shopbell/shared/api/shops';
import { Text } from '../../components/Text';

export function PermissionSummary({ granted }: { granted: Permission[] }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="muted">
      {permissions
        .filter(permission => granted.includes(permission))
        .map(permission => t(`staff.permissions.${permission}.name`))
        .join(' · ')}
    </Text>
  );
}
