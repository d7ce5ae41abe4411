CREATE TABLE chat_turns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "shopId" uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rights text[] NOT NULL,
  question text NOT NULL,
  text text NOT NULL,
  actions jsonb NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON chat_turns ("shopId", "userId", "createdAt", id);
CREATE INDEX ON chat_turns ("userId");
