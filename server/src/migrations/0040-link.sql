CREATE TABLE links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL UNIQUE REFERENCES shops ON DELETE CASCADE,
  "googleUserId" text NOT NULL,
  "accountId" text NOT NULL,
  "locationId" text NOT NULL,
  "placeId" text,
  "newReviewUri" text,
  "sealedTokens" text NOT NULL,
  "failingSince" timestamptz,
  refused boolean NOT NULL DEFAULT false,
  denied boolean NOT NULL DEFAULT false
);
CREATE INDEX ON links ("googleUserId");
CREATE INDEX ON links ("failingSince") WHERE "failingSince" IS NOT NULL;

CREATE TABLE consent_requests (
  "stateHash" text PRIMARY KEY,
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  "codeVerifier" text NOT NULL,
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX ON consent_requests ("shopId");
CREATE INDEX ON consent_requests ("userId");

CREATE TABLE link_tickets (
  "ticketHash" text PRIMARY KEY,
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  "sealedTokens" text NOT NULL,
  locations jsonb,
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX ON link_tickets ("shopId");
CREATE INDEX ON link_tickets ("userId");
