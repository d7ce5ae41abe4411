import { isBlank } from '@shopbell/shared/text';
import type { ReviewEntity } from '../../reviews/entities/review.entity';

export type Approach = 'thanks' | 'mixed' | 'apology' | 'thanksForRating' | 'regretForRating';

export type Mood = Pick<ReviewEntity, 'stars' | 'isComplaint'>;

export const callsForApology = ({ stars, isComplaint }: Mood): boolean => stars <= 3 || isComplaint;

export function approachTo(review: Mood & { text: string }): Approach {
  const apologises = callsForApology(review);
  if (isBlank(review.text)) return apologises ? 'regretForRating' : 'thanksForRating';
  if (!apologises) return 'thanks';
  return review.stars <= 2 ? 'apology' : 'mixed';
}
