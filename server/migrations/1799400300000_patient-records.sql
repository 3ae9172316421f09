-- Up Migration

-- A write locks its user's row until it commits, so revisions become visible in order.
CREATE TABLE record_revisions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL
);

-- Devices choose the ids, so an id is unique only within one user.
-- A row with deleted_at is a tombstone and holds no content.
CREATE TABLE patient_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('patient', 'session', 'prescription', 'scaleResult', 'audioPart')),
  patient_id uuid NOT NULL,
  session_id uuid,
  fields jsonb NOT NULL DEFAULT '{}',
  conflicts jsonb NOT NULL DEFAULT '[]',
  revision bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  PRIMARY KEY (id, user_id)
);
CREATE UNIQUE INDEX ON patient_records (user_id, revision);
CREATE INDEX ON patient_records (patient_id, user_id);
CREATE INDEX ON patient_records (user_id) WHERE kind = 'patient';

CREATE TABLE applied_updates (
  user_id uuid NOT NULL,
  record_id uuid NOT NULL,
  operation_id uuid NOT NULL,
  PRIMARY KEY (user_id, record_id, operation_id),
  FOREIGN KEY (record_id, user_id) REFERENCES patient_records ON DELETE CASCADE
);

CREATE TABLE audio_contents (
  user_id uuid NOT NULL,
  record_id uuid NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (user_id, record_id),
  FOREIGN KEY (record_id, user_id) REFERENCES patient_records ON DELETE CASCADE
);
-- Audio is already compressed.
ALTER TABLE audio_contents ALTER content SET STORAGE EXTERNAL;
