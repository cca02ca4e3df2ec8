export const ACCOUNTS_SQL = `
CREATE TYPE language AS ENUM ('en', 'hi', 'mr');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE,
  name text NOT NULL DEFAULT '',
  language language NOT NULL,
  lat double precision,
  lng double precision,
  locality text NOT NULL DEFAULT '',
  push_token text,
  is_sms_alert_enabled boolean NOT NULL DEFAULT true,
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE one_time_codes (
  phone text PRIMARY KEY,
  -- Null once the code is used or the phone is locked.
  code_hash text,
  expires_at timestamptz(3) NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3)
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the uploader's account is deleted; the row stays until its files are removed.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX media_by_owner ON media (owner_id);
`;
