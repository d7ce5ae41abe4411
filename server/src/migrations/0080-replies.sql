CREATE TABLE reply_writes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "reviewId" uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  action text NOT NULL,
  text text,
  "repliedBy" text NOT NULL,
  "repliedByUserId" uuid REFERENCES users ON DELETE SET NULL,
  state text NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "heldUntil" timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_sender_per_review ON reply_writes ("reviewId") WHERE state IN ('checking', 'writing');
CREATE INDEX ON reply_writes ("reviewId");
CREATE INDEX ON reply_writes ("repliedByUserId") WHERE "repliedByUserId" IS NOT NULL;
