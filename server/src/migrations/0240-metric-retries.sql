ALTER TABLE metric_syncs
  ADD failures integer NOT NULL DEFAULT 0,
  ADD "restsUntil" timestamptz;
