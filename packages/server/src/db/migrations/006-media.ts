import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      group_id uuid references groups on delete set null,
      -- No foreign key: a photo can arrive before its ride, and outlive it.
      ride_id uuid,
      kind text not null,
      size_bytes integer not null,
      storage_path text not null default gen_random_uuid(),
      duration_ms integer,
      created_at timestamptz(3) not null default now()
    );
    create index on media (owner_id, created_at, id) include (size_bytes);
    create index on media (ride_id) where ride_id is not null;
    create index on media (group_id) where group_id is not null;

    alter table users
      add foreign key (photo_id) references media on delete set null;
    create index on users (photo_id);

    create table loose_files (
      storage_path text primary key,
      since timestamptz not null default now()
    );

    -- However a record goes, a cascade included, its files are not forgotten.
    create function loosen_file() returns trigger language plpgsql as $$
      begin
        insert into loose_files values (old.storage_path) on conflict do nothing;
        return null;
      end
    $$;
    create trigger loosen_file after delete on media
      for each row execute function loosen_file();
  `.execute(db);
}
