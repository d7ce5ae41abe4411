CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  kind text NOT NULL,
  "subjectId" uuid,
  "dueAt" timestamptz NOT NULL
);
CREATE INDEX ON notices ("shopId");
CREATE INDEX ON notices ("dueAt");
