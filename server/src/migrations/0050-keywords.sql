CREATE TABLE keywords (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  text text NOT NULL,
  lang text NOT NULL,
  spellings jsonb NOT NULL DEFAULT '[]',
  "spellingsDueAt" timestamptz,
  "usedInReplies" boolean NOT NULL DEFAULT true,
  rank smallint,
  "rankCheckedAt" timestamptz,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON keywords ("shopId", position);
CREATE INDEX ON keywords ("spellingsDueAt") WHERE "spellingsDueAt" IS NOT NULL;

CREATE TABLE starter_keywords (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "dueAt" timestamptz,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON starter_keywords ("dueAt") WHERE "dueAt" IS NOT NULL;
