-- Up Migration

-- An encouragement belongs to its sender's membership, so the end of the pairing deletes it.
CREATE TABLE encouragements (
  sender_id uuid NOT NULL REFERENCES pairing_members ON DELETE CASCADE,
  -- Chosen by the phone, which makes a retry idempotent.
  id uuid NOT NULL,
  pairing_id uuid NOT NULL REFERENCES pairings ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('cheer', 'almost', 'proud', 'walkTogether')),
  sender_date date NOT NULL,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  PRIMARY KEY (pairing_id, id)
);

CREATE INDEX ON encouragements (pairing_id, sequence);
CREATE INDEX ON encouragements (sender_id, sender_date);
CREATE INDEX ON encouragements (sender_id, sequence) WHERE read_at IS NULL;

-- Down Migration

DROP TABLE encouragements;
