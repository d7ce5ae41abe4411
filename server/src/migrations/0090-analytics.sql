CREATE TABLE metric_days (
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  date date NOT NULL,
  views integer NOT NULL,
  "mapsViews" integer NOT NULL,
  calls integer NOT NULL,
  routes integer NOT NULL,
  web integer NOT NULL,
  -- A shop's days lie scattered among other shops', so sums read the index alone.
  PRIMARY KEY ("shopId", date) INCLUDE (views, "mapsViews", calls, routes, web)
);

CREATE TABLE metric_syncs (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  attempts integer NOT NULL,
  failed boolean NOT NULL,
  "syncedAt" timestamptz,
  "dueAt" timestamptz NOT NULL
);

CREATE TABLE search_term_lists (
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  months smallint NOT NULL,
  range jsonb NOT NULL,
  terms jsonb NOT NULL,
  "fetchedAt" timestamptz NOT NULL,
  PRIMARY KEY ("shopId", months)
);

CREATE TABLE sales_assumptions (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  "averageSpend" integer NOT NULL CHECK ("averageSpend" >= 0),
  currency text NOT NULL,
  "conversionTenths" smallint NOT NULL CHECK ("conversionTenths" BETWEEN 0 AND 1000)
);

CREATE TABLE reached_goals (
  "shopId" uuid PRIMARY KEY REFERENCES shops ON DELETE CASCADE,
  tenths smallint NOT NULL,
  "reachedAt" timestamptz NOT NULL,
  "celebratedBy" uuid[] NOT NULL
);
