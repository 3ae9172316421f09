-- Up Migration
-- True once the part's text has been appended to its session's transcript.
ALTER TABLE audio_contents ADD COLUMN is_transcribed boolean NOT NULL DEFAULT false;

-- Read at start-up, to resume interrupted work.
CREATE INDEX ON patient_records (id) WHERE fields ->> 'summaryStatus' = 'pending';
