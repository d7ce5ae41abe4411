import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ShopRights } from '@shopbell/shared/api/shops';

/** The rows of More that someone with these rights may open, in groups. */
export function destinationsFor({ canManage, permissions }: ShopRights) {
  const groups = [
    [
      { screen: 'Consultation', icon: Sparkles, offered: true },
      { screen: 'Todos', icon: ListChecks, offered: canManage },
      { screen: 'Surveys', icon: ClipboardList, offered: canManage },
      { screen: 'Keywords', icon: Tag, offered: canManage },
    ],
    [
      { screen: 'BasicInfo', icon: MapPin, offered: canManage },
      { screen: 'Menu', icon: BookOpen, offered: permissions.includes('shopInfo.menu') },
      { screen: 'ChangeAlerts', icon: BellRing, offered: canManage },
    ],
    [
      { screen: 'ShopDetails', icon: Store, offered: canManage },
      { screen: 'GoogleLink', icon: Link, offered: canManage },
      { screen: 'Staff', icon: Users, offered: canManage },
      { screen: 'Settings', icon: Settings, offered: true },
    ],
  ] as const;
  return groups.map(group => group.filter(row => row.offered));
}
