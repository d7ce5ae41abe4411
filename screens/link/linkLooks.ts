import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import Unplug from 'lucide-react-native/icons/unplug';
import type { LinkState } from '@shopbell/shared/api/shops';
import type { Glyph } from '../../components/Icon';
import type { Mood } from '../../components/moods';

export const linkLooks: Record<LinkState, { icon: Glyph; mood: Mood }> = {
  linked: { icon: Link, mood: 'positive' },
  stalled: { icon: CloudAlert, mood: 'caution' },
  broken: { icon: Unlink, mood: 'danger' },
  unlinked: { icon: Unplug, mood: 'brand' },
};
