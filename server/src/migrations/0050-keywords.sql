CREATE TABLE keywords (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  text text NOT NULL,
  lang text NOT NULL,
  spellings jsonb NOT NULL DEFAULT '[]',
  "usedInReplies" boolean NOT NULL DEFAULT true,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON keywords ("shopId", "createdAt", id);
