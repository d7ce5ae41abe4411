import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/ShopsContext';
import { useFinishSetup, useSuggestedKeywords } from '../../hooks/setup/useFirstKeywords';
import { Loaded } from '../common/Loaded';
import { SubmitButton } from '../common/SubmitButton';
import { StepPage } from './StepPage';

export function KeywordsStep() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const suggested = useSuggestedKeywords(shopId);
  const finish = useFinishSetup(shopId);
  const [picked, setPicked] = useState<string[]>([]);

  const toggle = (text: string) =>
    setPicked(picked.includes(text) ? picked.filter(other => other !== text) : [...picked, text]);
  const form = {
    submit: () => finish.mutate(picked),
    busy: finish.isPending,
    failure: finish.error?.reason,
  };

  return (
    <StepPage
      step="keywords"
      footer={<SubmitButton form={form} label={t('setup.keywords.finish')} />}
    >
      <Loaded query={suggested}>
        {({ suggestions }) => (
          <View className="flex-row flex-wrap gap-2">
            {suggestions.map(text => (
              <Chip
                key={text}
                role="checkbox"
                label={text}
                icon={picked.includes(text) ? Check : Plus}
                selected={picked.includes(text)}
                onPress={() => toggle(text)}
              />
            ))}
          </View>
        )}
      </Loaded>
      <Notice message={t('setup.keywords.later')} />
    </StepPage>
  );
}
