import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sign_in_codes
      add column network_hash text not null default '',
      drop constraint sign_in_codes_pkey,
      add primary key (email, network_hash);

    alter table users add column suspended boolean not null default false;

    create table invited_addresses (email text primary key);

    alter table reports
      drop constraint reports_reporter_id_kind_target_id_key,
      alter column author_id drop not null,
      add column mailed boolean not null default true;
    alter table reports alter column mailed set default false;
    create index on reports (reporter_id);
  `.execute(db);
}
