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
  use_count integer NOT NULL DEFAULT 0
);
CREATE INDEX global_products_by_creator ON global_products (created_by)
  WHERE created_by IS NOT NULL;
`;
