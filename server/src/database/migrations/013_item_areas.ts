export const ITEM_AREAS_SQL = `
-- A store that moved before update_item_areas exists would leave its items in the previous area.
LOCK TABLE stores IN SHARE ROW EXCLUSIVE MODE;

-- Numbers the cells of a grid of 0.02 degrees, about 2 km.
CREATE FUNCTION get_area(lat double precision, lng double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(lat * 50)::integer * 20000 + floor(lng * 50)::integer;

-- The area of the item's store. The two triggers below maintain it.
ALTER TABLE store_items ADD COLUMN area integer NOT NULL DEFAULT 0;

CREATE FUNCTION get_store_area(store_id uuid) RETURNS integer LANGUAGE sql STABLE
RETURN (SELECT get_area(lat, lng) FROM stores WHERE id = store_id);

-- Unlike an UPDATE, this rewrite builds each index once.
ALTER TABLE store_items ALTER COLUMN area TYPE integer USING get_store_area(store_id);
ANALYZE store_items;

CREATE FUNCTION set_item_area() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.area := get_store_area(NEW.store_id);
  RETURN NEW;
END
$$;
CREATE TRIGGER set_item_area BEFORE INSERT ON store_items
  FOR EACH ROW EXECUTE FUNCTION set_item_area();

CREATE FUNCTION update_item_areas() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock of lockCatalog. Without it, an item being inserted would keep the previous area.
  PERFORM pg_advisory_xact_lock(hashtext('store_items'), hashtext(NEW.id::text));
  UPDATE store_items SET area = get_area(NEW.lat, NEW.lng) WHERE store_id = NEW.id;
  RETURN NULL;
END
$$;
-- A store without an owner is being deleted, together with its items.
CREATE TRIGGER update_item_areas AFTER UPDATE OF lat, lng ON stores FOR EACH ROW
  WHEN (NEW.owner_id IS NOT NULL AND get_area(NEW.lat, NEW.lng) <> get_area(OLD.lat, OLD.lng))
  EXECUTE FUNCTION update_item_areas();

-- build_item_words with the prefix "AREA:".
CREATE FUNCTION build_area_words(area integer, search_terms text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(string_to_array(
    area || ':' || replace(replace(search_terms, ' | ', ' '), ' ', ' ' || area || ':'), ' '
  ));
END
$$;
CREATE INDEX store_items_by_area_word ON store_items
  USING gin (build_area_words(area, search_terms)) WITH (fastupdate = off);
CREATE INDEX store_items_by_product_and_area ON store_items (global_product_id, area);
`;
