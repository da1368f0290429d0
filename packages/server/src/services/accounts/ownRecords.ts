// The queries for everything that is a rider's own. Other riders appear only
// as ids, and secrets such as keys, receipts and SOS links not at all.

import type { Database } from '../../db/database';

interface Query {
  execute(): Promise<object[]>;
}

type Queries = Record<string, Query>;

function riding(db: Database, userId: string): Queries {
  return {
    'rides-organized': db
      .selectFrom('rides')
      .selectAll()
      .where('organizerId', '=', userId),
    'ride-answers': db
      .selectFrom('attendees')
      .select(['rideId', 'rsvp', 'role'])
      .where('userId', '=', userId)
      .where('rsvp', 'is not', null),
    'ride-series': db
      .selectFrom('series')
      .select(['id', 'title', 'notes', 'startsAt', 'everyWeeks', 'status'])
      .where('organizerId', '=', userId),
    tracks: db.selectFrom('tracks').selectAll().where('userId', '=', userId),
    'regroup-points': db
      .selectFrom('regroupPoints')
      .selectAll()
      .where('creatorId', '=', userId),
    'saved-stops': db
      .selectFrom('savedPois')
      .innerJoin('pois', 'pois.id', 'savedPois.poiId')
      .select(['name', 'category', 'lat', 'lng'])
      .where('userId', '=', userId),
  };
}

function safety(db: Database, userId: string): Queries {
  return {
    zones: db.selectFrom('zones').selectAll().where('userId', '=', userId),
    contacts: db
      .selectFrom('contacts')
      .selectAll()
      .where('userId', '=', userId),
    'sos-alerts': db
      .selectFrom('sosAlerts')
      .select(['rideId', 'raisedAt', 'clearedAt'])
      .where('userId', '=', userId),
    followers: db
      .selectFrom('follows')
      .select(['followerId', 'status', 'scope'])
      .where('followeeId', '=', userId),
    // Accepted ones only: the rest would tell who has blocked them.
    following: db
      .selectFrom('follows')
      .select('followeeId')
      .where('followerId', '=', userId)
      .where('status', '=', 'accepted'),
  };
}

function groupQueries(db: Database, userId: string): Queries {
  return {
    groups: db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'memberships.groupId')
      .select(['groupId', 'name', 'role', 'joinedAt'])
      .where('userId', '=', userId),
    'past-groups': db
      .selectFrom('pastMemberships')
      .select(['groupId', 'joinedAt', 'leftAt'])
      .where('userId', '=', userId),
    'stop-notes': db
      .selectFrom('stopNotes')
      .selectAll()
      .where('authorId', '=', userId),
    posts: db.selectFrom('posts').selectAll().where('authorId', '=', userId),
    'post-media': db
      .selectFrom('postMedia')
      .innerJoin('posts', 'posts.id', 'postMedia.postId')
      .selectAll('postMedia')
      .where('authorId', '=', userId),
    messages: db
      .selectFrom('messages')
      .selectAll()
      .where('senderId', '=', userId)
      .where('deleted', '=', false)
      .orderBy('sentAt'),
    reactions: db
      .selectFrom('reactions')
      .selectAll()
      .where('userId', '=', userId),
    reports: db
      .selectFrom('reports')
      .select(['kind', 'targetId', 'reason', 'note', 'createdAt'])
      .where('reporterId', '=', userId),
  };
}

export function ownRecords(db: Database, userId: string): Queries {
  return {
    ...riding(db, userId),
    ...safety(db, userId),
    ...groupQueries(db, userId),
  };
}
