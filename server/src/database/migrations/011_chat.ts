export const CHAT_SQL = `
-- The latest accepted proposal per buyer and item, which price resolution reads.
CREATE TABLE proposal_prices (
  buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store_item_id uuid NOT NULL REFERENCES store_items ON DELETE CASCADE,
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (buyer_id, store_item_id)
);
CREATE INDEX proposal_prices_by_item ON proposal_prices (store_item_id);
`;
