export const geo = `
  -- Cities and streets. \`spot\` is (longitude, latitude).
  create table geo_names (
    id integer primary key generated always as identity,
    key text not null unique,
    kind text not null,
    name text not null,
    city text not null,
    district text not null,
    province text not null,
    lat double precision not null,
    lng double precision not null,
    spot point generated always as (point(lng, lat)) stored,
    terms tsvector not null
  );
  create index on geo_names using gin (terms) with (fastupdate = off) where kind = 'street';
  create index on geo_names using gin (terms) with (fastupdate = off) where kind = 'city';
  create index on geo_names using gist (spot) where kind = 'street';
  create index on geo_names using gist (spot) where kind = 'city';

  -- Every word of those names, against which a typo is mended.
  create table geo_words (word text collate "C" primary key);

  create table postal_areas (
    code text primary key,
    lat double precision not null,
    lng double precision not null
  );

  -- No foreign key: no street is ever deleted, and checking doubles an import's time.
  create table addresses (
    lat double precision not null,
    lng double precision not null,
    cell bigint not null,
    street_id integer not null,
    number integer not null,
    suffix text collate "C" not null,
    postal_code text collate "C",
    primary key (street_id, number, suffix)
  );
  create index on addresses (cell);
  create index on addresses (postal_code) where postal_code is not null;
`;
