export const STORES_SQL = `
CREATE TYPE store_category AS ENUM (
  'grocery', 'vegetables_fruits', 'home_chef', 'restaurant', 'sweets_juice', 'clothes_footwear',
  'cosmetics', 'furniture', 'studio', 'other'
);

-- A deleted store keeps its row, without an owner, for its buyers' past orders.
CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid UNIQUE REFERENCES users,
  name text NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  category store_category NOT NULL,
  photo_id uuid REFERENCES media ON DELETE SET NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  delivery_radius_km double precision NOT NULL CHECK (delivery_radius_km BETWEEN 0 AND 20),
  upi_id text,
  hours jsonb NOT NULL,
  credit_allowed boolean NOT NULL,
  ships_by_courier boolean NOT NULL DEFAULT false,
  is_open boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  -- Set on deletion and on removal by the operator. A hidden store is unknown to every route.
  hidden_at timestamptz(3),
  CHECK (owner_id IS NOT NULL OR hidden_at IS NOT NULL)
);
CREATE INDEX stores_by_location ON stores (lat, lng) INCLUDE (id) WHERE hidden_at IS NULL;
-- Serves nearby search, which scans a ring band by band; 500 is BANDS_PER_DEGREE.
CREATE INDEX stores_by_latitude_band ON stores (floor(lat * 500), lng)
  INCLUDE (lat, id, owner_id, category, search_key) WHERE hidden_at IS NULL;
CREATE INDEX stores_by_photo ON stores (photo_id) WHERE photo_id IS NOT NULL;
`;
