import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

interface Props {
  title: string;
  text: string;
  actionLabel: string;
  onAction: () => void;
}

/** A draft outside the editor, with the way to take it up. */
export function DraftCard({ title, text, actionLabel, onAction }: Props) {
  const { t } = useTranslation();
  return (
    <Card ground="sunken" className="gap-2">
      <Text variant="caption" weight="semibold" tone="muted">
        {title}
      </Text>
      <Text selectable>{text || t('reply.editor.empty')}</Text>
      <CapsuleButton
        variant="accent"
        size="small"
        label={actionLabel}
        onPress={onAction}
        className="mt-1"
      />
    </Card>
  );
}
