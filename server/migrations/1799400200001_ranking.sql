-- Up Migration
-- A score depends on the date it is read on, so scores are stored for each date that is in use.
CREATE TABLE ranking_dates (date date PRIMARY KEY);

-- The definition of the score. ranking_scores stores this view's rows.
CREATE VIEW computed_ranking_scores AS
SELECT users.id AS user_id, ranking_dates.date, current_streak AS streak,
       current_streak * 10 + correct_count AS score
FROM users
JOIN ranking_dates ON users.last_case_date > ranking_dates.date - 30
CROSS JOIN LATERAL (
  SELECT get_current_streak(users.streak, users.last_case_date, ranking_dates.date) AS current_streak,
         count(*) AS correct_count
  FROM case_answers
  WHERE user_id = users.id AND date > ranking_dates.date - 30 AND is_correct AND is_counted
) AS totals;

CREATE TABLE ranking_scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL REFERENCES ranking_dates ON DELETE CASCADE,
  streak integer NOT NULL,
  score integer NOT NULL,
  PRIMARY KEY (user_id, date)
);
CREATE INDEX ON ranking_scores (date, score DESC, user_id);

-- A histogram of ranking_scores: a position is a sum over distinct scores, not a count of users.
CREATE TABLE ranking_score_counts (
  date date NOT NULL REFERENCES ranking_dates ON DELETE CASCADE,
  score integer NOT NULL,
  user_count integer NOT NULL,
  PRIMARY KEY (date, score)
);

-- Keeps the histogram correct when deleting a user cascades to ranking_scores.
CREATE FUNCTION subtract_deleted_scores() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ranking_score_counts AS counts (date, score, user_count)
  SELECT date, score, -count(*) FROM deleted_scores JOIN ranking_dates USING (date)
  GROUP BY date, score ORDER BY date, score
  ON CONFLICT (date, score) DO UPDATE SET user_count = counts.user_count + excluded.user_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER subtract_deleted_scores AFTER DELETE ON ranking_scores
REFERENCING OLD TABLE AS deleted_scores
FOR EACH STATEMENT EXECUTE FUNCTION subtract_deleted_scores();
