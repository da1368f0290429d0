import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table deleted_accounts (id_hash text primary key);

    -- Deletes a photo or voice note that nothing shows, and gives its path.
    create function release_media(uuid) returns setof text language sql as $$
      delete from media
      where id = $1 and ride_id is null
        and not exists (select from messages where media_id = $1)
        and not exists (select from post_media where media_id = $1)
        and not exists (select from users where photo_id = $1)
      returning storage_path
    $$;

    -- Triggers also catch what goes with a deleted group, channel or ride.
    create function release_attachment() returns trigger language plpgsql as $$
      begin
        perform release_media(old.media_id);
        return null;
      end
    $$;
    create trigger release_attachment after delete on post_media
      for each row execute function release_attachment();
    create trigger release_attachment after delete on messages
      for each row when (old.media_id is not null)
      execute function release_attachment();

    create function release_profile_photo() returns trigger language plpgsql as $$
      begin
        perform release_media(old.photo_id);
        return null;
      end
    $$;
    create trigger release_profile_photo after update of photo_id on users
      for each row execute function release_profile_photo();
  `.execute(db);
}
