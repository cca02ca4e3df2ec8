export const COMMUNITY_SQL = `
CREATE TYPE offer_kind AS ENUM ('percent', 'flat');

-- An offer outlives its post, because repricing an order uses the offers valid at its placement.
CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  kind offer_kind NOT NULL,
  value bigint NOT NULL CHECK (value > 0 AND (kind = 'flat' OR value <= 100)),
  min_order_minor bigint NOT NULL CHECK (min_order_minor >= 0),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3)
);
CREATE INDEX offers_by_store ON offers (store_id, expires_at);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX user_blocks_by_blocked_user ON user_blocks (blocked_id);
`;
