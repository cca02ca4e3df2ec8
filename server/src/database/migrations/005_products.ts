export const PRODUCTS_SQL = `
-- Declared in display order: catalog pages sort by this enum.
CREATE TYPE item_category AS ENUM (
  'vegetables', 'fruits', 'grains', 'pulses', 'oils', 'spices', 'staples', 'dairy', 'eggs_meat',
  'bakery', 'snacks', 'packaged_food', 'dry_fruits', 'meals', 'sweets', 'beverages',
  'personal_care', 'cosmetics', 'household', 'pooja', 'stationery', 'sarees', 'clothing',
  'footwear', 'furniture', 'electricals', 'services', 'other'
);
CREATE TYPE unit AS ENUM ('kg', 'l', 'piece', 'dozen', 'pack', 'bunch', 'plate', 'pair', 'metre');

CREATE TABLE global_products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  name_hi text,
  name_mr text,
  -- The key of name alone, and the keys of every name and alias.
  search_key text COLLATE "C" NOT NULL UNIQUE,
  search_terms text COLLATE "C" NOT NULL,
  category item_category NOT NULL,
  default_unit unit NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  use_count integer NOT NULL DEFAULT 0,
  -- Whether the product appears in every user's search.
  is_public boolean NOT NULL GENERATED ALWAYS AS (is_default OR use_count >= 3) STORED,
  -- The row number in the data file, which lists everyday products first. Others sort last.
  position integer NOT NULL DEFAULT 1000000
);
CREATE INDEX global_products_by_creator ON global_products (created_by)
  WHERE created_by IS NOT NULL;
CREATE INDEX global_products_by_category ON global_products (category) WHERE is_default;
CREATE INDEX global_products_by_text ON global_products USING gin (search_terms gin_trgm_ops)
  WITH (fastupdate = off) WHERE is_public;

-- The key of each name, translation and alias of a default product.
CREATE TABLE product_aliases (
  search_key text COLLATE "C" PRIMARY KEY,
  product_id uuid NOT NULL REFERENCES global_products
);

-- The pairs that use_count has counted. A store can carry one product as several items.
CREATE TABLE store_products (
  store_id uuid NOT NULL REFERENCES stores,
  product_id uuid NOT NULL REFERENCES global_products,
  PRIMARY KEY (store_id, product_id)
);
`;
