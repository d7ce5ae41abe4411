CREATE TABLE images (
  id uuid PRIMARY KEY,
  "shopId" uuid REFERENCES shops ON DELETE CASCADE,
  "agencyId" uuid REFERENCES agencies ON DELETE CASCADE,
  "contentType" text NOT NULL,
  bytes bytea NOT NULL,
  "createdAt" timestamptz NOT NULL,
  CHECK (num_nonnulls("shopId", "agencyId") = 1)
);
CREATE INDEX ON images ("shopId") WHERE "shopId" IS NOT NULL;
CREATE INDEX ON images ("agencyId") WHERE "agencyId" IS NOT NULL;

CREATE TABLE image_uses (
  "shownBy" uuid NOT NULL,
  "imageId" uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  PRIMARY KEY ("shownBy", "imageId")
);
CREATE INDEX ON image_uses ("imageId");
