import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table posts (
      id uuid primary key,
      group_id uuid not null references groups on delete cascade,
      author_id uuid not null references users on delete cascade,
      ride_id uuid references rides on delete cascade,
      caption text not null default '',
      created_at timestamptz(3) not null default now()
    );
    create index on posts (group_id, created_at, id);
    create index on posts (ride_id, author_id);
    create index on posts (author_id);

    create table post_media (
      post_id uuid not null references posts on delete cascade,
      media_id uuid not null references media on delete cascade,
      position integer not null default 0,
      primary key (post_id, media_id)
    );
    create index on post_media (media_id);

    create table reports (
      id uuid primary key,
      reporter_id uuid references users on delete set null,
      kind text not null,
      target_id uuid not null,
      author_id uuid not null references users on delete cascade,
      quoted_text text not null,
      media_ids uuid[] not null,
      reason text not null,
      note text not null,
      created_at timestamptz(3) not null,
      unique (reporter_id, kind, target_id)
    );
    create index on reports (author_id);
  `.execute(db);
}
