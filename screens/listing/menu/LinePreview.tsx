import { View } from 'react-native';
import type { MenuLine } from '@shopbell/shared/listing/menu-lines';
import { Text } from '../../../components/Text';
import { useShop } from '../../../contexts/ShopsContext';
import { useDisplayLanguage } from '../../../hooks/useDisplayLanguage';
import { PricedLine } from './PricedLine';

export function LinePreview({ line }: { line: MenuLine }) {
  const { currency } = useShop();
  const language = useDisplayLanguage();
  return (
    <View className="py-3">
      {'item' in line ? (
        <PricedLine item={line.item} currency={currency} />
      ) : (
        <>
          <Text numberOfLines={2}>{line.source}</Text>
          <Text variant="small" tone="danger">
            {line.problem[language]}
          </Text>
        </>
      )}
    </View>
  );
}
