import { surveysApi } from '@shopbell/shared/api/surveys';

export const audiences = {
  anyone: [
    'GET /s/:qrToken',
    'POST /s/:qrToken',
    'POST /s/:qrToken/form',
    'GET /s/:qrToken/thanks',
  ],
  managers: [
    'GET /shops/:shopId/surveys',
    'POST /shops/:shopId/surveys',
    'POST /shops/:shopId/surveys/draft',
    'GET /surveys/:surveyId',
    'PUT /surveys/:surveyId',
    'DELETE /surveys/:surveyId',
    'GET /surveys/:surveyId/totals',
    'GET /surveys/:surveyId/export',
    'GET /surveys/:surveyId/sign',
  ],
};

export async function addSubjects({ owner, shopId }) {
  const questions = [{ type: 'stars', label: 'How was it?' }];
  const { id, qrToken } = await owner.call(surveysApi.create, {
    shopId,
    title: 'Visit',
    questions,
  });
  return { surveyId: id, qrToken };
}
