-- Up Migration

CREATE TABLE daily_steps (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  goal integer NOT NULL,
  -- Null is unknown, which is different from 0.
  steps integer,
  installation_id text,
  source text,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, date)
);

-- Checkpoints derived from daily_steps: a user's or a pairing's streak at the end of last_date.
-- A calculation resumes from one, so its cost does not depend on the length of the history.
CREATE TABLE streaks (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  pairing_id uuid REFERENCES pairings ON DELETE CASCADE,
  owner_id uuid GENERATED ALWAYS AS (coalesce(user_id, pairing_id)) STORED,
  last_date date NOT NULL,
  current integer NOT NULL,
  best integer NOT NULL,
  PRIMARY KEY (owner_id, last_date),
  CHECK (num_nonnulls(user_id, pairing_id) = 1)
);

CREATE INDEX ON streaks (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON streaks (pairing_id) WHERE pairing_id IS NOT NULL;

-- Down Migration

DROP TABLE streaks, daily_steps;
