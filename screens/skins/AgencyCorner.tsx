import { useShopSkin } from '../../hooks/skins/useAppliedSkin';
import { AgencyCard } from './AgencyCard';

export function AgencyCorner() {
  const skin = useShopSkin();
  return skin ? <AgencyCard skin={skin} /> : null;
}
