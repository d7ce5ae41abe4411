import { AppError } from '../../server/src/common/app-error';
import type { AiClient } from '../../server/src/integrations/ai/ai-client';
import { shape, type ValueOf } from '../../server/src/integrations/ai/shape';
import type { Trial } from './trial';

const yesOrNo = shape.oneOf(['yes', 'no']);
const gradeShape = shape.record({ fitsStars: yesOrNo, answersReview: yesOrNo });
export type Grade = ValueOf<typeof gradeShape>;

const instructions = `You check a business owner's public \`reply\` to a \`review\`. Be strict. Answer in JSON:
- fitsStars: "yes" if the reply speaks as the owner and suits the rating: thanks for a good one, an apology for a bad one, both for a mixed one.
- answersReview: "yes" if the reply responds to something specific that the review says, and invents nothing.`;

/** The model's own labels for its drafts. A draft that it fails to label is left out. */
export async function gradeDrafts(ai: AiClient, trials: Trial[]): Promise<Grade[]> {
  const grades: Grade[] = [];
  for (const { review, draft } of trials.filter(trial => trial.draft)) {
    const data = { review: { stars: review.stars, text: review.text }, reply: draft };
    try {
      grades.push(
        (await ai.structured({ task: 'reply_grade', instructions, data }, gradeShape)).value,
      );
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  }
  return grades;
}
