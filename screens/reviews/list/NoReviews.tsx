import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { ReviewFilter, ReviewSummary } from '@shopbell/shared/api/reviews';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Placard } from '../../../components/Placard';

const looks = {
  importing: { icon: CloudDownload, mood: 'brand' },
  all: { icon: MessageSquareText, mood: 'brand' },
  search: { icon: SearchX, mood: 'neutral' },
  unanswered: { icon: CheckCheck, mood: 'positive' },
  flagged: { icon: Flag, mood: 'positive' },
} as const;

interface Props {
  filter: ReviewFilter;
  summary?: ReviewSummary;
  searched: boolean;
  onShowAll: () => void;
}

function causeOf({ filter, summary, searched }: Props): keyof typeof looks {
  if (summary?.importing) return 'importing';
  if (summary?.counts.all === 0) return 'all';
  return searched ? 'search' : filter;
}

export function NoReviews(props: Props) {
  const { t } = useTranslation();
  const { filter, summary, searched, onShowAll } = props;
  const cause = causeOf(props);
  return (
    <Placard
      {...looks[cause]}
      title={t(`reviews.empty.${cause}.title`)}
      message={t(`reviews.empty.${cause}.message`)}
    >
      {filter !== 'all' && summary?.counts.all ? (
        <CapsuleButton
          variant="secondary"
          label={t(searched ? 'reviews.empty.searchAll' : 'reviews.empty.showAll')}
          onPress={onShowAll}
        />
      ) : null}
    </Placard>
  );
}
