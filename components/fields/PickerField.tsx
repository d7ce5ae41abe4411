import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  shown: string | undefined;
  onPress: () => void;
  icon?: Glyph;
}

/** A field whose value is picked somewhere else, not typed. */
export function PickerField({ shown, onPress, icon = ChevronDown, ...field }: Props) {
  const { t } = useTranslation();
  const text = shown ?? t('common.choose');
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        className={clsx(fieldBox(field), 'gap-2 px-4 py-2')}
      >
        <Text tone={shown ? 'strong' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon glyph={icon} tone="muted" size={18} />
      </Touchable>
    </FieldFrame>
  );
}
