export const LOCALITIES_SQL = `
CREATE TABLE localities (
  -- The GeoNames id. A bundled row that has none gets a negative number.
  id integer PRIMARY KEY,
  is_bundled boolean NOT NULL,
  name text NOT NULL,
  name_hi text,
  name_mr text,
  -- A neighbourhood's city, an imported village's district, or a town's own name.
  city text NOT NULL,
  city_hi text,
  city_mr text,
  -- The GeoNames admin1 code.
  state_code text NOT NULL,
  -- The keys of the locality's own names, and those with the keys of its city and state.
  search_terms text COLLATE "C" NOT NULL,
  address_terms text COLLATE "C" NOT NULL,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX localities_by_exact_name ON localities
  USING gin (string_to_array(search_terms, ' | '));
CREATE INDEX localities_by_name ON localities USING gin (search_terms gin_trgm_ops);
CREATE INDEX localities_by_address ON localities USING gin (address_terms gin_trgm_ops);
CREATE INDEX localities_by_population ON localities (population, id);
CREATE INDEX localities_by_location ON localities USING gist (point(lng, lat));
`;
