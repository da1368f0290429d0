import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table pois (
      id uuid primary key,
      source_id text not null,
      name text not null,
      category text not null,
      lat double precision not null,
      lng double precision not null,
      address text not null,
      phone text,
      hours text,
      on_map boolean not null
    );
    create index on pois using gist (point(lng, lat));

    create table saved_pois (
      user_id uuid not null references users on delete cascade,
      poi_id uuid not null references pois,
      primary key (user_id, poi_id)
    );
    create index on saved_pois (poi_id);

    create table streets (
      name text,
      town text,
      road_class text not null,
      polyline text not null,
      bounds box not null
    );
    create index on streets using gist (bounds);

    create table places (
      kind text not null,
      label text not null,
      lat double precision not null,
      lng double precision not null,
      house_number text,
      name_words tsvector not null,
      words tsvector not null
    );
    create index on places (house_number);
    create index on places using gin (words) with (fastupdate = off);
    create index on places using gin (name_words) with (fastupdate = off)
      where house_number is null;
    create index on places using gist (point(lng, lat));

    create table place_words (word text primary key);
    create index on place_words using gin (word gin_trgm_ops)
      with (fastupdate = off);
  `.execute(db);
}
