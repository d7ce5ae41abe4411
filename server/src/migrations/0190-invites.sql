CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  kind text NOT NULL,
  "shopId" uuid REFERENCES shops ON DELETE CASCADE,
  "agencyId" uuid REFERENCES agencies ON DELETE CASCADE,
  permissions text[] NOT NULL DEFAULT '{}',
  "codeHash" text,
  guesses integer NOT NULL DEFAULT 0,
  "expiresAt" timestamptz NOT NULL,
  "createdAt" timestamptz NOT NULL,
  CHECK (num_nonnulls("shopId", "agencyId") = 1)
);
CREATE INDEX ON invites (email);
CREATE UNIQUE INDEX ON invites ("shopId", kind, email);
CREATE UNIQUE INDEX ON invites ("agencyId", email);
CREATE UNIQUE INDEX one_invited_owner_per_shop ON invites ("shopId") WHERE kind = 'owner';
