CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "externalId" text NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  lang text NOT NULL,
  author text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  "isBacklog" boolean NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "arrivedAt" timestamptz NOT NULL,
  "fetchedAt" timestamptz NOT NULL,
  "deletedAt" timestamptz,

  verdict text,
  "isComplaint" boolean NOT NULL DEFAULT false,
  "complaintReason" text,
  "flagReason" text,
  praised text[] NOT NULL DEFAULT '{}',
  criticised text[] NOT NULL DEFAULT '{}',
  translation text,
  "translationLang" text,

  "replyText" text,
  "repliedAt" timestamptz,
  "repliedBy" text,
  "repliedByUserId" uuid REFERENCES users ON DELETE SET NULL,
  "replyModeration" text,
  "replyViolation" text,
  "sendFailure" text,
  answered boolean NOT NULL GENERATED ALWAYS AS (
    "replyText" IS NOT NULL AND "replyModeration" IS DISTINCT FROM 'rejected'
  ) STORED,

  UNIQUE ("shopId", "externalId")
);
CREATE INDEX reviews_newest ON reviews ("shopId", "createdAt", id) INCLUDE (stars) WHERE "deletedAt" IS NULL;
CREATE INDEX reviews_unanswered ON reviews ("shopId", "createdAt", id) WHERE "deletedAt" IS NULL AND NOT answered;
CREATE INDEX ON reviews ("repliedByUserId") WHERE "repliedByUserId" IS NOT NULL;
