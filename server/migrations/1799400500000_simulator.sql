-- Up Migration
CREATE TABLE simulator_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  scenario_id text NOT NULL,
  -- The version of the JSON in exchanges and assessment.
  format_version smallint NOT NULL DEFAULT 1,
  exchanges jsonb NOT NULL DEFAULT '[]',
  -- Null while the session is active.
  assessment jsonb,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON simulator_sessions (user_id);
CREATE UNIQUE INDEX ON simulator_sessions (user_id, scenario_id) WHERE assessment IS NULL;
