CREATE TABLE listings (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "values" jsonb NOT NULL,
  "inReview" text[] NOT NULL,
  place jsonb NOT NULL,
  "menuKind" text NOT NULL,
  "menuSize" integer NOT NULL DEFAULT 0
);

CREATE TABLE listing_syncs (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "dueAt" timestamptz,
  edits integer NOT NULL DEFAULT 0,
  "editingUntil" timestamptz
);

CREATE TABLE field_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  field text NOT NULL,
  "oldValue" text NOT NULL,
  "newValue" text NOT NULL,
  undo jsonb NOT NULL,
  source text NOT NULL,
  state text NOT NULL,
  outdated boolean NOT NULL DEFAULT false,
  "decidedBy" uuid REFERENCES users ON DELETE SET NULL,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON field_changes ("shopId", position);
CREATE INDEX ON field_changes ("decidedBy") WHERE "decidedBy" IS NOT NULL;
CREATE UNIQUE INDEX ON field_changes ("shopId", field) WHERE state = 'pending' AND NOT outdated;

CREATE TABLE menu_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  price integer NOT NULL CHECK (price >= 0),
  currency text NOT NULL,
  description text NOT NULL,
  "onGoogle" jsonb,
  removed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON menu_items ("shopId", position);
