CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  kind text NOT NULL,
  "subjectId" uuid,
  figures jsonb NOT NULL DEFAULT '{}',
  "dueAt" timestamptz NOT NULL
);
CREATE INDEX ON notices ("shopId");
CREATE INDEX ON notices ("dueAt");

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  proxied boolean NOT NULL,
  kind text NOT NULL,
  "subjectIds" uuid[] NOT NULL,
  figures jsonb NOT NULL,
  "createdAt" timestamptz NOT NULL,
  seen boolean NOT NULL DEFAULT false,
  "collectedBy" text[] NOT NULL DEFAULT '{}',
  "mailDueAt" timestamptz
);
CREATE INDEX ON notifications ("userId", "createdAt", id);
CREATE INDEX ON notifications ("shopId", "createdAt");
CREATE INDEX ON notifications ("mailDueAt") WHERE "mailDueAt" IS NOT NULL;
CREATE INDEX ON notifications ("userId") WHERE NOT seen;
