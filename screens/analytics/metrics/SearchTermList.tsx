import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SearchTerms } from '@shopbell/shared/api/analytics';
import { Badge } from '../../../components/Badge';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Footnote } from '../../../components/charts/Footnote';
import { Panel } from '../../../components/charts/Panel';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useShop } from '../../../contexts/ShopsContext';
import { useTermAsKeyword } from '../../../hooks/analytics/useTermAsKeyword';
import { useOnline } from '../../../hooks/api/useOnline';
import { useFormats } from '../../../hooks/useFormats';
import { monthAndYear } from '../../../utils/format';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export function SearchTermList({ range, terms }: SearchTerms) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { canManage } = useShop();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const title = t('analytics.terms.title');
  if (!range || terms.length === 0) {
    return (
      <Panel title={title}>
        <Footnote>{t('analytics.terms.none')}</Footnote>
      </Panel>
    );
  }
  return (
    <Panel title={title} detail={formats.span(range, monthAndYear)}>
      <View>
        {terms.slice(0, shown).map(({ text, count, fewerThan, isKeyword }) => (
          <View key={text} className="border-t border-rule">
            <ListRow
              label={text}
              detail={t(fewerThan ? 'analytics.terms.fewerThan' : 'analytics.terms.people', {
                count,
              })}
              trailing={
                <View>
                  {isKeyword ? (
                    <Badge mood="brand" label={t('analytics.terms.isKeyword')} />
                  ) : (
                    canManage && <AddAsKeyword text={text} />
                  )}
                </View>
              }
            />
          </View>
        ))}
      </View>
      {terms.length > shown && (
        <CapsuleButton
          label={t('analytics.terms.more')}
          variant="accent"
          size="small"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      {canManage && <Footnote>{t('analytics.terms.hint')}</Footnote>}
    </Panel>
  );
}

function AddAsKeyword({ text }: { text: string }) {
  const { t } = useTranslation();
  const { add, busy } = useTermAsKeyword(text);
  return (
    <IconButton
      icon={Plus}
      tone="brand"
      label={t('analytics.terms.add', { text })}
      disabled={!useOnline() || busy}
      onPress={add}
      className="bg-brand-soft"
    />
  );
}
