import { sql, type Kysely } from 'kysely';

// An instance announces a change after committing it, and can die in between.
// So whatever takes a view away is also announced by its own transaction, as
// one packet of the bus.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function publish(event jsonb) returns void language sql
    return pg_notify(
      'softpedal',
      'database 0 ' || encode(convert_to(format('[%s]', event), 'UTF8'), 'base64')
    );

    -- Its argument names the column that holds the rider's id.
    create function announce_privacy() returns trigger language plpgsql as $$
    begin
      perform publish(jsonb_build_object(
        'kind', 'privacyChanged',
        'userIds', array[to_jsonb(coalesce(new, old)) ->> tg_argv[0]]
      ));
      return null;
    end $$;

    create trigger announce_privacy after insert on zones
      for each row execute function announce_privacy('user_id');
    create trigger announce_privacy after update of share_default on settings
      for each row execute function announce_privacy('user_id');
    create trigger announce_privacy after insert or update on follows
      for each row when (new.status <> 'requested')
      execute function announce_privacy('followee_id');
    create trigger announce_privacy after delete on memberships
      for each row execute function announce_privacy('user_id');
    create trigger announce_leaving after delete on attendees
      for each row execute function announce_privacy('user_id');
    create trigger announce_privacy after update of rsvp, sos_active on attendees
      for each row
      when (old.rsvp = 'going' and (new.rsvp <> 'going' or old.sos_active))
      execute function announce_privacy('user_id');

    create function announce_sign_out() returns trigger language plpgsql as $$
    begin
      perform publish(jsonb_build_object(
        'kind', 'sessionsEnded', 'sessionIds', array[old.id]
      ));
      return null;
    end $$;

    create trigger announce_sign_out after delete on sessions
      for each row execute function announce_sign_out();
  `.execute(db);
}
