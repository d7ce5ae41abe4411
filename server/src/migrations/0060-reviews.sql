-- Orders reads of Google and changes to our copy across processes, which clocks cannot.
CREATE SEQUENCE review_readings;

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
  reading bigint NOT NULL DEFAULT 0,
  "blankedDigest" text,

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
  "moderationCheckAt" timestamptz,
  "sendFailure" text,
  "everAnswered" boolean NOT NULL DEFAULT false,
  answered boolean NOT NULL GENERATED ALWAYS AS (
    "replyText" IS NOT NULL AND "replyModeration" IS DISTINCT FROM 'rejected'
  ) STORED,

  UNIQUE ("shopId", "externalId")
);
CREATE INDEX reviews_newest ON reviews ("shopId", "createdAt", id) INCLUDE (stars) WHERE "deletedAt" IS NULL;
CREATE INDEX reviews_unanswered ON reviews ("shopId", "createdAt", id) WHERE "deletedAt" IS NULL AND NOT answered;
CREATE INDEX reviews_flagged ON reviews ("shopId", "createdAt", id)
  WHERE "deletedAt" IS NULL AND NOT answered AND "flagReason" IS NOT NULL;
CREATE INDEX reviews_in_moderation ON reviews ("moderationCheckAt")
  WHERE "deletedAt" IS NULL AND "replyModeration" = 'pending';
CREATE INDEX ON reviews ("fetchedAt") WHERE "blankedDigest" IS NULL;
CREATE INDEX ON reviews ("repliedByUserId") WHERE "repliedByUserId" IS NOT NULL;

CREATE TABLE review_imports (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  total integer,
  "polledAt" timestamptz NOT NULL,
  "succeededAt" timestamptz NOT NULL,
  "firstEndedAt" timestamptz,
  "ratingsUnannounced" boolean NOT NULL DEFAULT true,

  "fullDueAt" timestamptz NOT NULL,
  phase text NOT NULL DEFAULT 'idle',
  "firstReading" bigint NOT NULL DEFAULT 0,
  "pageToken" text,
  attempts integer NOT NULL DEFAULT 0,
  "partFailures" integer NOT NULL DEFAULT 0,
  "resumeAt" timestamptz
);
CREATE INDEX ON review_imports ("polledAt");
CREATE INDEX ON review_imports (COALESCE("resumeAt", "fullDueAt"));
