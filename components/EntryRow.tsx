import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BinButton } from './BinButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  caption?: string;
  /** The title of the dialog that asks before deleting. */
  deleteQuestion: string;
  onEdit: () => void;
  onDelete: () => void;
  disabled?: boolean;
}

/** One entry of a list that a person keeps: a tap edits it, and its bin deletes it. */
export function EntryRow({ text, caption, deleteQuestion, onEdit, onDelete, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        accessibilityHint={t('common.edit')}
        disabled={disabled}
        onPress={() => onEdit()}
        className="min-h-14 flex-1 justify-center py-2.5"
      >
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        <Text className="text-left">{text}</Text>
      </Touchable>
      <BinButton
        tone="muted"
        label={`${t('common.delete')}: ${caption ?? text}`}
        disabled={disabled}
        className="-mr-3"
        title={deleteQuestion}
        message={text}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
      />
    </View>
  );
}
