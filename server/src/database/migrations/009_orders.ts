export const ORDERS_SQL = `
CREATE TYPE order_state AS ENUM (
  'placed', 'priced', 'accepted', 'ready', 'out_for_delivery', 'completed', 'cancelled',
  'rejected', 'returned'
);
CREATE TYPE fulfilment AS ENUM ('delivery', 'pickup');
CREATE TYPE payment_method AS ENUM ('cash', 'upi', 'khata');
CREATE TYPE payment_status AS ENUM ('unpaid', 'claimed', 'confirmed');
CREATE TYPE order_role AS ENUM ('buyer', 'seller');

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  request_hash text NOT NULL,
  store_id uuid NOT NULL REFERENCES stores,
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  state order_state NOT NULL,
  offer_id uuid REFERENCES offers,
  subtotal_minor bigint NOT NULL CHECK (subtotal_minor >= 0),
  discount_minor bigint NOT NULL CHECK (discount_minor BETWEEN 0 AND subtotal_minor),
  delivery_fee_minor bigint NOT NULL DEFAULT 0 CHECK (delivery_fee_minor >= 0),
  total_minor bigint NOT NULL
    CHECK (total_minor = subtotal_minor - discount_minor + delivery_fee_minor),
  fulfilment fulfilment NOT NULL,
  address text,
  -- Set on courier orders only.
  pincode text,
  lat double precision,
  lng double precision,
  payment_method payment_method NOT NULL,
  payment_status payment_status NOT NULL DEFAULT 'unpaid',
  paid_minor bigint NOT NULL DEFAULT 0 CHECK (paid_minor >= 0),
  is_refund_due boolean NOT NULL GENERATED ALWAYS AS (
    payment_status = 'confirmed' AND paid_minor >
      CASE WHEN state IN ('cancelled', 'rejected', 'returned') THEN 0 ELSE total_minor END
  ) STORED,
  courier_name text,
  tracking_ref text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3)
);
CREATE INDEX orders_by_buyer ON orders (buyer_id, number);
CREATE INDEX orders_by_store ON orders (store_id, number);
CREATE INDEX orders_by_store_and_state ON orders (store_id, state, number);
CREATE INDEX void_orders_by_store ON orders (store_id, number)
  WHERE state IN ('cancelled', 'rejected', 'returned');
CREATE INDEX completed_orders_by_store ON orders (store_id, completed_at) INCLUDE (total_minor)
  WHERE completed_at IS NOT NULL;
CREATE INDEX claimed_orders_by_store ON orders (store_id, number)
  WHERE payment_status = 'claimed';
CREATE INDEX refund_due_orders_by_store ON orders (store_id, number) WHERE is_refund_due;

-- A line is a snapshot: it has no foreign key to the item, which can be edited or deleted.
CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  line_index integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  store_item_id uuid,
  global_product_id uuid,
  -- The item that pricing this line added to the catalog. Repricing the line corrects it.
  created_item_id uuid,
  request_text text,
  is_request boolean NOT NULL,
  name text NOT NULL,
  name_hi text,
  name_mr text,
  qty numeric(8, 3) NOT NULL CHECK (qty > 0),
  unit unit NOT NULL,
  unit_price_minor bigint CHECK (unit_price_minor > 0),
  line_total_minor bigint,
  -- The line as the buyer placed it. Null until the seller first prices the order.
  original_qty numeric(8, 3),
  original_unit unit,
  original_unit_price_minor bigint,
  note text NOT NULL DEFAULT '',
  is_unavailable boolean NOT NULL DEFAULT false,
  PRIMARY KEY (order_id, line_index)
);

CREATE TABLE order_events (
  order_id uuid NOT NULL REFERENCES orders,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- Both are set when the request carried a requestId, so that its retry is recognized.
  request_id uuid,
  request_hash text,
  action text NOT NULL,
  role order_role NOT NULL,
  state order_state NOT NULL,
  amount_minor bigint,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (order_id, id)
);
`;
