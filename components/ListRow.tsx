import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { lightPalette } from '../theme/palettes';
import { usePalette } from '../theme/PaletteScope';
import { Detail } from './Detail';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW = 'min-h-14 flex-row items-center gap-3 py-2.5';
/** In hex. At full strength a switch that is off looks as heavy as one that is on. */
const OFF_TRACK_ALPHA = 'b3';

interface Wording {
  label: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  destructive?: boolean;
}

function RowWording({ label, detail, icon, leading, destructive }: Wording) {
  return (
    <>
      {icon ? <Icon glyph={icon} tone={destructive ? 'danger' : 'brand'} /> : leading}
      <View className="flex-1">
        <Text weight="semibold" tone={destructive ? 'danger' : 'strong'}>
          {label}
        </Text>
        <Detail text={detail} />
      </View>
    </>
  );
}

interface RowProps extends Wording {
  onPress?: () => void;
  /** Takes the place of the chevron. Keep controls out of a row that is itself tappable. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, trailing, disabled, ...wording }: RowProps) {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowWording {...wording} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} className={ROW}>
      <RowWording {...wording} />
      {trailing ?? (!wording.destructive && <Icon glyph={ChevronRight} tone="muted" size={18} />)}
    </Touchable>
  );
}

export function ChoiceRow({
  selected,
  onPress,
  disabled,
  ...wording
}: Wording & { selected: boolean; onPress: () => void; disabled?: boolean }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW}
    >
      <RowWording {...wording} />
      {selected ? (
        <View className="h-6 w-6 items-center justify-center rounded-full bg-brand">
          <Icon glyph={Check} tone="inverse" size={15} />
        </View>
      ) : (
        <View className="h-6 w-6 rounded-full border border-muted" />
      )}
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...wording
}: Wording & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean }) {
  const { brand, muted } = usePalette();
  return (
    <ListRow
      {...wording}
      trailing={
        <Switch
          testID="switch"
          aria-label={wording.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: brand, false: muted + OFF_TRACK_ALPHA }}
          thumbColor={lightPalette.surface}
        />
      }
    />
  );
}
