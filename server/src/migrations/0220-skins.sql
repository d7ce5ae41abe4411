CREATE TABLE skins (
  "ownerAgencyId" uuid PRIMARY KEY REFERENCES agencies ON DELETE CASCADE,
  colors jsonb NOT NULL,
  "logoId" uuid,
  subtitle text NOT NULL,
  notices text[] NOT NULL,
  links text[] NOT NULL,
  "bannerIds" uuid[] NOT NULL
);
