import { clsx } from 'clsx';
import { View } from 'react-native';
import { elevation } from '../../theme/elevation';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DOCK_HEIGHT } from './clearance';
import { useBottomMargin } from './Page';

interface DockTab {
  label: string;
  icon: Glyph;
  selected: boolean;
  onPress: () => void;
}

// Long labels clear the pill's curve on the narrowest phone, and short ones share the width evenly.
const labelStyle = { fontSize: 11, minWidth: 33, textAlign: 'center' } as const;

/** The pill of tabs that floats over the top-level screens. */
export function Dock({ tabs }: { tabs: DockTab[] }) {
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-full border border-surface bg-surface p-[5px] dark:border-rule"
      style={[elevation.raised, { height: DOCK_HEIGHT, bottom: useBottomMargin() }]}
    >
      {tabs.map(({ label, icon, selected, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={selected}
          onPress={onPress}
          className={clsx(
            'min-w-11 grow items-center justify-center rounded-full px-1 pb-0.5',
            selected ? 'bg-brand' : 'bg-surface',
          )}
        >
          <Icon glyph={icon} tone={selected ? 'inverse' : 'muted'} />
          <Text
            variant="caption"
            weight="semibold"
            tone={selected ? 'inverse' : 'muted'}
            allowFontScaling={false}
            style={labelStyle}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
