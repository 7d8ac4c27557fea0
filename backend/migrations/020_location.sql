-- Up Migration

CREATE TYPE sharing_level AS ENUM ('off', 'approximate', 'precise');
CREATE TYPE stride_state AS ENUM ('active', 'paused', 'arrived', 'ended');

-- Every transaction that changes a user's consent or location locks their row here first.
CREATE TABLE consents (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 0,
  continuous_level sharing_level NOT NULL DEFAULT 'off',
  stride_id uuid,
  stride_state stride_state,
  stride_level sharing_level NOT NULL DEFAULT 'off',
  stride_expires_at timestamptz,
  live_route boolean NOT NULL DEFAULT false,
  live_route_version integer NOT NULL DEFAULT 0,
  revoked_at timestamptz,
  plus_expired_at timestamptz,
  CHECK ((stride_id IS NULL) = (stride_state IS NULL)),
  CHECK (stride_level = 'off' OR (stride_id IS NOT NULL AND stride_expires_at IS NOT NULL))
);

CREATE INDEX ON consents (stride_expires_at) WHERE stride_expires_at IS NOT NULL;
CREATE INDEX ON consents (revoked_at) WHERE revoked_at IS NOT NULL;

CREATE TABLE applied_downgrades (
  user_id uuid REFERENCES consents ON DELETE CASCADE,
  downgrade_id uuid,
  -- Set if the downgrade finished a stride, which no later request can then reopen.
  finished_stride_id uuid,
  applied_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, downgrade_id)
);

CREATE INDEX ON applied_downgrades (applied_at);

-- UNLOGGED keeps points out of the WAL, and so out of replicas and WAL archives. The low
-- fillfactor makes PostgreSQL prune a page's overwritten row versions almost at once.
-- A second index would stop those updates from being heap-only, so there is none.
CREATE UNLOGGED TABLE latest_locations (
  user_id uuid PRIMARY KEY REFERENCES consents ON DELETE CASCADE,
  -- AES-256-GCM. Null if the phone reported that it has no fix.
  encrypted_point bytea,
  recorded_at timestamptz NOT NULL,
  consent_version integer NOT NULL,
  sequence integer NOT NULL,
  next_publish_at timestamptz NOT NULL
) WITH (fillfactor = 10);

-- ANALYZE would copy sample values into pg_statistic, which is logged.
ALTER TABLE latest_locations ALTER encrypted_point SET STATISTICS 0;

-- Down Migration

DROP TABLE latest_locations, applied_downgrades, consents;
DROP TYPE stride_state, sharing_level;
