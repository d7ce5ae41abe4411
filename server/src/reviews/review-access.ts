import { Access } from '../common/http/access';
import { ReviewEntity } from './entities/review.entity';

export const mayAnswer = Access.shopOf(ReviewEntity, 'reviews');
