-- The columns are rate-limiter-flexible's, which also deletes the expired rows.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
