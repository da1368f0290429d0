import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table pois
      add state_code text,
      add is_counter boolean not null default false;

    create table stop_notes (
      poi_id uuid not null references pois,
      group_id uuid not null references groups on delete cascade,
      hours jsonb not null,
      phone text,
      seats integer,
      remark text not null,
      author_id uuid references users on delete set null,
      updated_at timestamptz(3) not null,
      primary key (poi_id, group_id)
    );
    create index on stop_notes (group_id);
    create index on stop_notes (author_id);

    alter table routes
      add group_id uuid references groups on delete set null,
      add original_id uuid references routes on delete set null;
    create index on routes (group_id) where group_id is not null;
    create index on routes (original_id) where original_id is not null;
  `.execute(db);
}
