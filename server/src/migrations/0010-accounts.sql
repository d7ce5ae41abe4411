CREATE TABLE agencies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  "parentId" uuid REFERENCES agencies ON DELETE CASCADE,
  "ancestorIds" uuid[] NOT NULL DEFAULT '{}',
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON agencies ("parentId", "createdAt", id);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  "passwordHash" text NOT NULL,
  role text NOT NULL,
  "agencyId" uuid REFERENCES agencies ON DELETE SET NULL,
  language text NOT NULL,
  "confirmedAt" timestamptz,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON users ("agencyId", "createdAt", id) WHERE "agencyId" IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  "deviceId" text NOT NULL,
  "deviceName" text NOT NULL,
  "refreshHash" text NOT NULL UNIQUE,
  "previousRefreshHash" text UNIQUE,
  "refreshedAt" timestamptz NOT NULL,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON sessions ("userId");

CREATE TABLE mailed_codes (
  "userId" uuid REFERENCES users ON DELETE CASCADE,
  purpose text,
  "codeHash" text NOT NULL,
  guesses integer NOT NULL,
  "expiresAt" timestamptz NOT NULL,
  PRIMARY KEY ("userId", purpose)
);
