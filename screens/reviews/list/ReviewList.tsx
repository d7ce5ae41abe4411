import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { QueueScope, Review, ReviewListQuery } from '@shopbell/shared/api/reviews';
import { useReviewList } from '../../../hooks/reviews/useReviewList';
import { PagedList } from '../../common/PagedList';
import { ReviewRow } from './ReviewRow';

interface Props {
  selection: ReviewListQuery;
  /** The queue that Send moves on to from an unanswered review. */
  scope?: QueueScope;
  empty: ReactElement;
  header?: ReactElement;
}

export function ReviewList({ selection, scope, empty, header }: Props) {
  const navigation = useNavigation();
  const { query, prefetch, askGoogle } = useReviewList(selection);
  const open = ({ id, replyState }: Review) =>
    navigation.navigate('Reply', {
      reviewId: id,
      scope: replyState === 'sent' ? undefined : scope,
    });

  return (
    <PagedList
      // Another selection starts at its top.
      key={JSON.stringify(selection)}
      query={query}
      empty={empty}
      header={header}
      onRefresh={askGoogle}
      row={review => (
        <ReviewRow
          review={review}
          onPressIn={() => prefetch(review.id)}
          onPress={() => open(review)}
        />
      )}
    />
  );
}
