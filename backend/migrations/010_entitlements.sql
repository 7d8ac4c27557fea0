-- Up Migration

CREATE TABLE previews (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  started_at timestamptz NOT NULL
);

-- The primary key binds a purchase to one account.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('appStore', 'playStore')),
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'annual')),
  status text NOT NULL CHECK (status IN ('renewing', 'cancelled', 'gracePeriod', 'inactive')),
  expires_at timestamptz NOT NULL,
  -- Start time of the store request that produced this row. An older response never replaces it.
  checked_at timestamptz NOT NULL,
  -- NULL unless the store may still renew the subscription.
  next_check_at timestamptz,
  -- A later purchase took over the paid time, which the store may go on reporting for this one.
  is_replaced boolean NOT NULL DEFAULT false,
  PRIMARY KEY (store, purchase_id)
);

CREATE INDEX subscriptions_user_id_index ON subscriptions (user_id);
CREATE INDEX subscriptions_next_check_at_index ON subscriptions (next_check_at)
  WHERE next_check_at IS NOT NULL;

-- Down Migration

DROP TABLE subscriptions;
DROP TABLE previews;
