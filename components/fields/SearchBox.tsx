import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BareInput } from './BareInput';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[46px] flex-row items-center rounded-full border border-rule bg-surface pl-4">
      <Icon glyph={Search} tone="muted" size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        className="px-2.5"
      />
      {value ? (
        <IconButton icon={X} tone="muted" label={t('common.clear')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
