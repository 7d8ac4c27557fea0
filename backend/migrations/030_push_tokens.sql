-- Up Migration

-- A token belongs to a session, so any end of the session removes it.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  token text NOT NULL UNIQUE
);

-- Down Migration

DROP TABLE push_tokens;
