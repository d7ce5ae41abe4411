import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { elevation } from '../theme/elevation';

/** A card of rows divided by rules. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(row => isValidElement(row));
  if (rows.length === 0) return null;
  return (
    <View className="rounded-card bg-surface px-4" style={elevation.resting}>
      {rows.map((row, place) => (
        <View key={row.key} className={place > 0 ? 'border-t border-rule' : 'border-rule'}>
          {row}
        </View>
      ))}
    </View>
  );
}
