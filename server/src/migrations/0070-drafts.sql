CREATE TABLE reply_drafts (
  "reviewId" uuid PRIMARY KEY REFERENCES reviews ON DELETE CASCADE,
  lang text NOT NULL,
  text text NOT NULL,
  version integer NOT NULL,
  "reviewVersion" integer NOT NULL DEFAULT 1,
  edited boolean NOT NULL,
  repetitive boolean NOT NULL DEFAULT false,
  "writtenIn" text,
  translation text,
  "translationLang" text,
  "translatedFrom" text,
  "updatedAt" timestamptz NOT NULL
);

CREATE TABLE voices (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  tone text NOT NULL,
  length text NOT NULL,
  signature text NOT NULL,
  "useReviewerName" boolean NOT NULL,
  facts text[] NOT NULL,
  "avoidWords" text[] NOT NULL
);

CREATE TABLE preparation_retries (
  "reviewId" uuid PRIMARY KEY REFERENCES reviews ON DELETE CASCADE,
  failures integer NOT NULL,
  "retryAt" timestamptz NOT NULL
);
CREATE INDEX ON preparation_retries ("retryAt");
