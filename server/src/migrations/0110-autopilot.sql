CREATE TABLE autopilots (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  enabled boolean NOT NULL,
  "minStars" smallint NOT NULL CHECK ("minStars" BETWEEN 1 AND 5),
  backfill boolean NOT NULL,
  "agreedByUserId" uuid REFERENCES users ON DELETE SET NULL,
  "agreedAt" timestamptz,
  "backfillSince" timestamptz,
  "postAuto" boolean NOT NULL,
  "postAutoApprove" boolean NOT NULL,
  "approveConfirmedAt" timestamptz,
  CHECK (NOT enabled OR "agreedAt" IS NOT NULL)
);
CREATE INDEX ON autopilots ("agreedByUserId");

CREATE TABLE autopilot_cases (
  "reviewId" uuid PRIMARY KEY REFERENCES reviews ON DELETE CASCADE,
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "isBackfill" boolean NOT NULL,
  hold text,
  "dueAt" timestamptz,
  "openedAt" timestamptz NOT NULL
);
CREATE INDEX ON autopilot_cases ("shopId", "openedAt");
CREATE INDEX ON autopilot_cases ("shopId", "dueAt") WHERE "dueAt" IS NOT NULL;
