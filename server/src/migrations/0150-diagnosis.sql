CREATE TABLE diagnosis_turns (
  "keywordId" uuid REFERENCES keywords ON DELETE CASCADE,
  measure text,
  "dueAt" timestamptz NOT NULL,
  PRIMARY KEY ("keywordId", measure)
);

CREATE TABLE rank_checks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "keywordId" uuid NOT NULL REFERENCES keywords ON DELETE CASCADE,
  rank smallint,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON rank_checks ("keywordId", "createdAt", id);

CREATE TABLE aio_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "keywordId" uuid REFERENCES keywords ON DELETE SET NULL,
  "keywordKey" text NOT NULL,
  state text NOT NULL DEFAULT 'running',
  "countsQuota" boolean NOT NULL,
  counts jsonb NOT NULL DEFAULT '[]',
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON aio_runs ("shopId", "createdAt", id);
CREATE INDEX ON aio_runs ("keywordId");
CREATE INDEX ON aio_runs (id) WHERE state = 'running';
