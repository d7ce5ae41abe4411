CREATE TABLE staff_grants (
  "userId" uuid REFERENCES users ON DELETE CASCADE,
  "shopId" uuid REFERENCES shops ON DELETE CASCADE,
  permissions text[] NOT NULL,
  PRIMARY KEY ("userId", "shopId")
);
CREATE INDEX ON staff_grants ("shopId");

CREATE TABLE proxy_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "lastUsedAt" timestamptz NOT NULL
);
CREATE INDEX ON proxy_sessions ("sessionId");
CREATE INDEX ON proxy_sessions ("shopId");
