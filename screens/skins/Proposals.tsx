import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skinsApi, type SkinProposal } from '@shopbell/shared/api/skins';
import { skinColorNames, type SkinColors } from '@shopbell/shared/skins/colors';
import { ChoiceRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { useAction } from '../../hooks/api/useAction';
import type { SkinForm } from '../../hooks/skins/useSkinForm';
import { AiRequest } from '../common/AiRequest';

export function Proposals({ form: { values, field } }: { form: SkinForm }) {
  const { t } = useTranslation();
  const [proposals, setProposals] = useState<SkinProposal[]>([]);
  const propose = useAction(skinsApi.propose, {
    onSuccess: answer => setProposals(answer.proposals),
  });

  function tryOn({ colors, subtitle }: SkinProposal) {
    const ownWords =
      values.subtitle && proposals.every(other => other.subtitle !== values.subtitle);
    field('colors').onChange(colors);
    if (!ownWords) field('subtitle').onChange(subtitle);
  }

  return (
    <TitledSection title={t('skins.ai.title')}>
      <AiRequest
        label={t('skins.ai.wish')}
        example={t('skins.ai.example')}
        action={t('skins.ai.action')}
        busy={propose.busy}
        onAsk={wish => propose.run({ wish })}
      />
      <RowGroup>
        {proposals.map((proposal, place) => (
          <ChoiceRow
            key={place}
            label={proposal.name}
            detail={proposal.subtitle}
            leading={<ColorStrip colors={proposal.colors} />}
            selected={skinColorNames.every(name => proposal.colors[name] === values.colors[name])}
            onPress={() => tryOn(proposal)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

function ColorStrip({ colors }: { colors: SkinColors }) {
  return (
    <View className="h-11 w-12 flex-row overflow-hidden rounded-field border border-rule">
      {skinColorNames.map(name => (
        <View
          key={name}
          style={{ flex: name === 'brand' ? 2 : 1, backgroundColor: colors[name] }}
        />
      ))}
    </View>
  );
}
