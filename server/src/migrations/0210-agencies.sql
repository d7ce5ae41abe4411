CREATE INDEX ON agencies USING gin ("ancestorIds");

CREATE TABLE address_changes (
  "userId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  "agencyId" uuid NOT NULL REFERENCES agencies ON DELETE CASCADE,
  email text NOT NULL,
  "codeHash" text NOT NULL,
  guesses integer NOT NULL,
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX ON address_changes ("agencyId");
