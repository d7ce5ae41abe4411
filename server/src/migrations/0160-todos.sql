CREATE TABLE todos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  title text NOT NULL,
  detail text NOT NULL DEFAULT '',
  effect smallint NOT NULL DEFAULT 2 CHECK (effect BETWEEN 1 AND 3),
  effort smallint NOT NULL DEFAULT 2 CHECK (effort BETWEEN 1 AND 3),
  state text NOT NULL DEFAULT 'open',
  target text,
  finding jsonb,
  "figureBefore" integer,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON todos ("shopId", "createdAt", id);
