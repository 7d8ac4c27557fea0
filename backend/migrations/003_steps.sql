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

-- Checkpoints derived from daily_steps: the couple streak at the end of last_date.
-- A calculation resumes from one, so its cost does not depend on the length of the history.
-- The phone calculates the personal streak from its own copy of the days.
CREATE TABLE streaks (
  pairing_id uuid NOT NULL REFERENCES pairings ON DELETE CASCADE,
  last_date date NOT NULL,
  current integer NOT NULL,
  best integer NOT NULL,
  PRIMARY KEY (pairing_id, last_date)
);

-- Down Migration

DROP TABLE streaks, daily_steps;
