export const ITEMS_SQL = `
CREATE TABLE store_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  global_product_id uuid REFERENCES global_products,
  name text NOT NULL,
  -- Copied from a default product; null when the seller chose the name.
  name_hi text,
  name_mr text,
  -- With unit, identifies the item in its store. Translations of one product share a key.
  search_key text COLLATE "C" NOT NULL,
  search_terms text COLLATE "C" NOT NULL,
  category item_category NOT NULL,
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  unit unit NOT NULL,
  photo_id uuid REFERENCES media ON DELETE SET NULL,
  in_stock boolean NOT NULL DEFAULT true,
  auto_added boolean NOT NULL DEFAULT false
);
CREATE INDEX store_items_in_catalog_order ON store_items (store_id, category, search_key, id);
CREATE INDEX store_items_by_key ON store_items (store_id, search_key);
CREATE INDEX store_items_by_product ON store_items (global_product_id, store_id);
CREATE INDEX store_items_by_photo ON store_items (photo_id) WHERE photo_id IS NOT NULL;

-- Each word of search_terms, prefixed with store_id, so that a word prefix in one store is one
-- range of the index. PL/pgSQL is not inlined, so COST makes the planner prefer that index.
CREATE FUNCTION build_item_words(store_id uuid, search_terms text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(string_to_array(
    store_id || replace(replace(search_terms, ' | ', ' '), ' ', ' ' || store_id), ' '
  ));
END
$$;
CREATE INDEX store_items_by_word ON store_items
  USING gin (build_item_words(store_id, search_terms)) WITH (fastupdate = off);
`;
