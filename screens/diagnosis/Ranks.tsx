import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { useRanks } from '../../hooks/diagnosis/useDiagnosis';
import { KeywordDiagnosis } from './KeywordDiagnosis';
import { rankChange, rankText } from './rankWording';
import { StandingRow } from './StandingRow';

export function Ranks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <KeywordDiagnosis kind="meo" query={useRanks()}>
      {({ keywords }) => (
        <RowGroup>
          {keywords.map(standing => {
            const { keywordId, text, latest, attempt } = standing;
            return (
              <StandingRow
                key={keywordId}
                keyword={text}
                attempt={attempt}
                measuredAt={latest?.checkedAt}
                figure={latest ? rankText(t, latest.rank) : undefined}
                change={rankChange(t, standing)}
                onOpenHistory={() => navigation.navigate('RankHistory', { keywordId })}
              />
            );
          })}
        </RowGroup>
      )}
    </KeywordDiagnosis>
  );
}
