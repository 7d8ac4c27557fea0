-- Up Migration

CREATE TABLE pairings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  invitee_id uuid REFERENCES users ON DELETE CASCADE,
  invite_code_hash bytea NOT NULL UNIQUE,
  -- The deadline for joining, and after a join the deadline for confirming.
  expires_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active', 'ended')),
  -- Each user's UTC offset at their confirmation. Null until they confirm.
  inviter_utc_offset_minutes integer,
  invitee_utc_offset_minutes integer,
  created_at timestamptz NOT NULL,
  activated_at timestamptz,
  ended_at timestamptz,
  CHECK (inviter_id <> invitee_id)
);

CREATE INDEX ON pairings (inviter_id, status);
CREATE INDEX ON pairings (invitee_id, status);
CREATE INDEX ON pairings (coalesce(ended_at, expires_at)) WHERE status <> 'active';

-- Two rows per active pairing. The primary key holds a user to one active pairing.
CREATE TABLE pairing_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  partner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  pairing_id uuid NOT NULL REFERENCES pairings ON DELETE CASCADE,
  -- The user's local date at activation. The partner sees no earlier day.
  start_date date NOT NULL,
  -- The last date for which the partner was notified that this user met their goal.
  goal_notified_date date
);

CREATE INDEX ON pairing_members (pairing_id);

-- Down Migration

DROP TABLE pairing_members, pairings;
