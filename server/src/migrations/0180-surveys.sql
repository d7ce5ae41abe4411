CREATE TABLE surveys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  title text NOT NULL,
  questions jsonb NOT NULL,
  "retiredQuestions" jsonb NOT NULL,
  "qrToken" text NOT NULL UNIQUE,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON surveys ("shopId", "createdAt", id);

CREATE TABLE survey_answers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "surveyId" uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  answers jsonb NOT NULL,
  "formFingerprint" text,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON survey_answers ("surveyId", "createdAt", position);
CREATE UNIQUE INDEX ON survey_answers ("surveyId", "formFingerprint") WHERE "formFingerprint" IS NOT NULL;
