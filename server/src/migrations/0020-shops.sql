CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  industry text NOT NULL,
  "ownerId" uuid REFERENCES users ON DELETE CASCADE,
  "agencyId" uuid REFERENCES agencies ON DELETE SET NULL,
  language text NOT NULL,
  "timeZone" text NOT NULL,
  currency text NOT NULL,
  "keywordLevel" text NOT NULL DEFAULT 'medium',
  "ratingGoalTenths" smallint,
  "linkState" text NOT NULL DEFAULT 'unlinked',
  "gbpLocationId" text,
  "reviewsUrl" text,
  "firstLinkedAt" timestamptz,
  "setupComplete" boolean NOT NULL DEFAULT false,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON shops ("ownerId");
CREATE INDEX ON shops ("agencyId", "createdAt", id) WHERE "agencyId" IS NOT NULL;
CREATE UNIQUE INDEX one_live_link_per_location ON shops ("gbpLocationId") WHERE "linkState" <> 'unlinked';
