-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone_number text UNIQUE,
  display_name text,
  -- Null until the first phone uploads its settings, so that a new account overwrites none.
  step_source text CHECK (step_source IN ('health', 'pedometer', 'none')),
  daily_goal integer,
  weekly_goal integer,
  share_steps boolean NOT NULL DEFAULT true,
  -- Holds only the groups that the user has set. A missing group is enabled.
  notification_preferences jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);

-- The primary key holds an account to one signed-in phone.
CREATE TABLE sessions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- One code per email address or phone number. A new code replaces the previous one.
CREATE TABLE sign_in_codes (
  address text PRIMARY KEY,
  code_hash bytea NOT NULL,
  link_token_hash bytea UNIQUE,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sign_in_codes (expires_at);

-- rate-limiter-flexible requires these columns in this order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE INDEX ON rate_limits (expire);

-- Down Migration

DROP TABLE rate_limits, sign_in_codes, sessions, users;
