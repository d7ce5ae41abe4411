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
