export const LOCALITIES_SQL = `
CREATE TABLE localities (
  -- The GeoNames id. Neighbourhoods have none and use negative numbers.
  id integer PRIMARY KEY,
  is_bundled boolean NOT NULL,
  name text NOT NULL,
  name_hi text,
  name_mr text,
  -- The town that contains a neighbourhood.
  city_id integer,
  -- The GeoNames admin1 code.
  state_code text NOT NULL,
  search_terms text COLLATE "C" NOT NULL,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX localities_by_name ON localities USING gin (string_to_array(search_terms, ' | '));
CREATE INDEX localities_by_text ON localities USING gin (search_terms gin_trgm_ops);
CREATE INDEX localities_by_population ON localities (population, id);
CREATE INDEX localities_by_location ON localities USING gist (point(lng, lat));
`;
