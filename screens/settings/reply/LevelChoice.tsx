import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keywordCaps } from '@shopbell/shared/api/keywords';
import { keywordLevels, type KeywordLevel } from '@shopbell/shared/api/shops';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { elevation } from '../../../theme/elevation';

interface Props {
  value: KeywordLevel;
  onChange: (level: KeywordLevel) => void;
  disabled: boolean;
}

export function LevelChoice({ value, onChange, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('voice.amount.title')} className="flex-row gap-2">
      {keywordLevels.map(level => {
        const selected = level === value;
        const name = t(`keywords.levels.${level}`);
        return (
          <Touchable
            key={level}
            role="radio"
            aria-label={t('voice.amount.level', { name, cap: keywordCaps[level] })}
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(level)}
            className={clsx(
              'flex-1 items-center rounded-card px-1 py-2.5',
              selected ? 'bg-brand' : 'bg-surface',
            )}
            style={elevation.resting}
          >
            <Text variant="figure" tone={selected ? 'inverse' : 'strong'}>
              {keywordCaps[level]}
            </Text>
            <Text variant="small" weight="semibold" tone={selected ? 'inverse' : 'muted'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
