export const INFRASTRUCTURE_SQL = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The columns that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The columns that @socket.io/postgres-adapter requires.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

CREATE TABLE bundled_datasets (
  name text PRIMARY KEY,
  checksum text NOT NULL
);
`;
