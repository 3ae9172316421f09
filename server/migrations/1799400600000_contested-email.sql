-- Up Migration
-- True after a sign-up was refused for this email, until a password reset proves who owns it.
ALTER TABLE users ADD COLUMN is_email_contested boolean NOT NULL DEFAULT false;
