-- Up Migration

-- E.164. It is set only after the user has entered the code that was sent to it.
ALTER TABLE users ADD phone_number text;
