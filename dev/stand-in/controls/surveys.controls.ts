import type { StandIn } from '../stand-in';

interface NumberedAnswers {
  Params: { surveyId: string };
  Body: { questionId: string; count: number };
}

export function addControls({ http, database, clock }: StandIn): void {
  // Answers a text question with #1, #2 and so on, all in one instant.
  http.post<NumberedAnswers>('/__dev/surveys/:surveyId/answers', async ({ params, body }) => {
    await database.execute(
      `INSERT INTO survey_answers ("surveyId", answers, "createdAt")
       SELECT $1, jsonb_build_object($2::text, '#' || n), $3 FROM generate_series(1, $4::int) n`,
      [params.surveyId, body.questionId, clock.now(), body.count],
    );
    return body;
  });
}
