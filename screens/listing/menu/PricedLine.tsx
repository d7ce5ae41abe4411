import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';

interface Props {
  item: { name: string; price: number; description?: string | null };
  currency: string;
}

export function PricedLine({ item: { name, price, description }, currency }: Props) {
  return (
    <View>
      <View className="flex-row gap-3">
        <Text weight="semibold" className="flex-1">
          {name}
        </Text>
        <Text weight="semibold">{useFormats().money(price, currency)}</Text>
      </View>
      {description ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}
