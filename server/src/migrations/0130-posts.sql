CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  text text NOT NULL,
  "imageId" uuid REFERENCES images ON DELETE SET NULL,
  "imageKind" text NOT NULL DEFAULT 'photo',
  state text NOT NULL,
  error text,
  automatic boolean NOT NULL DEFAULT false,
  "scheduledAt" timestamptz,
  "notBefore" timestamptz,
  attempts integer NOT NULL DEFAULT 0,
  "sentText" text,
  "externalId" text,
  "externalUrl" text,
  "externalImageUrl" text,
  "publishedAt" timestamptz,
  "createdAt" timestamptz NOT NULL,
  UNIQUE ("shopId", "externalId")
);
CREATE INDEX ON posts ("shopId", "createdAt", id);
CREATE INDEX ON posts (state, "scheduledAt") WHERE state IN ('scheduled', 'publishing');
CREATE INDEX ON posts ("imageId") WHERE "imageId" IS NOT NULL;

CREATE TABLE post_syncs (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "dueAt" timestamptz,
  "syncedAt" timestamptz,
  "lastWriteAt" timestamptz,
  "lastWriteId" uuid
);

CREATE TABLE weekly_post_turns (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "dueAt" timestamptz NOT NULL
);

CREATE TABLE illustrations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  headline text NOT NULL,
  text text NOT NULL,
  "imageId" uuid REFERENCES images ON DELETE CASCADE,
  failure jsonb,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON illustrations ("shopId");
CREATE INDEX ON illustrations ("imageId");
