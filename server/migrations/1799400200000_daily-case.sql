-- Up Migration
-- Every version of every case that was ever deployed, so that an answer given on an old pack is
-- graded against the text that the user saw.
CREATE TABLE case_versions (
  id text PRIMARY KEY,
  content jsonb NOT NULL
);

-- A row is inserted when its date is first served, and is never updated.
CREATE TABLE case_days (
  date date PRIMARY KEY,
  version_id text NOT NULL REFERENCES case_versions
);

CREATE TABLE case_answers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  version_id text NOT NULL REFERENCES case_versions,
  chosen_index smallint NOT NULL,
  is_correct boolean NOT NULL,
  -- False when the user had already answered a later date.
  is_counted boolean NOT NULL,
  answered_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, date) INCLUDE (is_correct, is_counted)
);

-- The device's offset at the user's last counted answer.
ALTER TABLE users ADD COLUMN utc_offset_minutes integer NOT NULL DEFAULT 0;

CREATE FUNCTION get_local_date(utc_offset_minutes integer) RETURNS date
LANGUAGE sql STABLE AS $$
  SELECT (now() AT TIME ZONE 'UTC' + make_interval(mins => utc_offset_minutes))::date
$$;

-- users.streak keeps its value after a lapse, so queries read it through this function.
CREATE FUNCTION get_current_streak(streak integer, last_case_date date, today date) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN today - last_case_date <= 1 THEN streak ELSE 0 END
$$;
