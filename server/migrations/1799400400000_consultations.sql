-- Up Migration
CREATE TABLE consultations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  findings text NOT NULL,
  -- The answer as the user saw it, in the format that format_version identifies.
  result jsonb NOT NULL,
  format_version smallint NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);
