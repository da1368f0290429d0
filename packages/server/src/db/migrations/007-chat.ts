import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table channels (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      name text not null default '',
      group_id uuid references groups on delete cascade,
      ride_id uuid unique references rides on delete cascade,
      first_user_id uuid references users on delete set null,
      second_user_id uuid references users on delete set null,
      position integer not null default 0,
      last_seq integer not null default 0,
      delivered_seq integer not null default 0,
      revision integer not null default 0,
      active_at timestamptz(3) not null default now(),
      unique (first_user_id, second_user_id),
      check (first_user_id < second_user_id)
    );
    create index on channels (group_id);
    create index on channels (second_user_id);

    create table channel_marks (
      channel_id uuid not null references channels on delete cascade,
      user_id uuid not null references users on delete cascade,
      delivered_seq integer not null default 0,
      read_seq integer not null default 0,
      muted boolean not null default false,
      primary key (channel_id, user_id)
    );
    create index on channel_marks (user_id);

    create table messages (
      id uuid primary key,
      channel_id uuid not null references channels on delete cascade,
      seq integer not null,
      revision integer not null,
      sender_id uuid references users on delete set null,
      type text not null,
      body text not null default '',
      media_id uuid references media on delete set null,
      lat double precision,
      lng double precision,
      ride_id uuid references rides on delete set null,
      deleted boolean not null default false,
      sent_at timestamptz(3) not null default now(),
      unique (channel_id, seq)
    );
    create index on messages (channel_id, revision);
    create index on messages (channel_id, sent_at, seq);
    create index on messages (sender_id);
    create index on messages (media_id) where media_id is not null;
    create index on messages (ride_id) where ride_id is not null;

    create table reactions (
      message_id uuid not null references messages on delete cascade,
      user_id uuid not null references users on delete cascade,
      emoji text not null,
      primary key (message_id, user_id)
    );
    create index on reactions (user_id);
  `.execute(db);

  // Phones catch up by revision. Triggers count, so that the changes made by
  // deleting an account, a photo or a ride are counted too. The channel's row
  // stays locked until the commit, so its numbers become visible in order.
  await sql`
    create function number_message() returns trigger language plpgsql as $$
    begin
      update channels
      set last_seq = last_seq + 1, revision = revision + 1, active_at = new.sent_at
      where id = new.channel_id
      returning last_seq, revision into new.seq, new.revision;
      return new;
    end $$;
    create trigger number_message before insert on messages
      for each row execute function number_message();

    create function revise_message() returns trigger language plpgsql as $$
    begin
      -- A change to many messages brings its own numbers.
      if new.revision = old.revision then
        update channels set revision = revision + 1
        where id = new.channel_id
        returning revision into new.revision;
        if not found then
          new.revision = old.revision; -- Its channel is being deleted.
        end if;
      end if;

      if new.deleted or new.sender_id is null then
        new.deleted = true;
        new.body = '';
        new.media_id = null;
        new.lat = null;
        new.lng = null;
        new.ride_id = null;
      end if;
      return new;
    end $$;
    create trigger revise_message before update on messages
      for each row execute function revise_message();

    create function revise_reacted_message() returns trigger language plpgsql as $$
    begin
      update messages set revision = messages.revision
      from channels
      where messages.id = coalesce(new.message_id, old.message_id)
        and channels.id = messages.channel_id;
      return null;
    end $$;
    create trigger revise_reacted_message
      after insert or update or delete on reactions
      for each row execute function revise_reacted_message();
  `.execute(db);
}
