import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useOverlay } from '../../components/overlays/useOverlay';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useShop } from '../../contexts/ShopsContext';
import { ShopSheet } from './ShopSheet';

/** A title taller than this has wrapped. */
const ONE_LINE = 48;

/** The shop's name as a page title, under an optional caption. A tap lists the other shops. */
export function ShopSwitcher({ caption }: { caption?: string }) {
  const { t } = useTranslation();
  const { name } = useShop();
  const [sheet, openSheet] = useOverlay();
  const [longName, setLongName] = useState<string>();
  return (
    <>
      <Touchable
        accessibilityHint={t('shops.switch')}
        onPress={openSheet}
        className="min-h-11 justify-center"
      >
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-1.5">
          <Text
            variant={name === longName ? 'section' : 'title'}
            numberOfLines={2}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height > ONE_LINE && setLongName(name)
            }
            className="shrink"
          >
            {name}
          </Text>
          <Icon glyph={ChevronDown} />
        </View>
      </Touchable>
      <ShopSheet {...sheet} />
    </>
  );
}
