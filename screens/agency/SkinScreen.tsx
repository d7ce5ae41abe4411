import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCK_HEIGHT } from '../../components/layout/clearance';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { SkinEditor } from '../skins/SkinEditor';
import { ConsolePage } from './ConsolePage';

const ROOM_FOR_DOCK = DOCK_HEIGHT + 10;

export function SkinScreen() {
  const { t } = useTranslation();
  // The editor pins its own button, which must stay above the dock while that is shown.
  const paddingBottom = useKeyboardShown() ? 0 : ROOM_FOR_DOCK;
  return (
    <ConsolePage title={t('agency.tabs.Skin')}>
      <View className="flex-1" style={{ paddingBottom }}>
        <SkinEditor />
      </View>
    </ConsolePage>
  );
}
