// The tags that Valhalla is shown for each choice of roads. It has no settings
// for these rules, so they go into the map that its tiles are built from.

import type { RoadChoice } from '@softpedal/shared';
import type { Tags } from '../../places/extract/readFeatures';
import type { Retag } from './retagExtract';

const RESTRICTED = /private|destination|customers|delivery|permit|residents/;
const ALLOWED = /^(yes|designated|permissive|official)$/;
const CAR_KEYS = /^(motor_vehicle|motorcar)(:forward|:backward)?$/;
const GENERAL_KEYS = /^(access|vehicle)(:forward|:backward)?$/;
const MAIN_ROAD = /^(trunk|primary)(_link)?$/;
const LANE = /^(tertiary|unclassified)(_link)?$/;
const PAVED = /^(paved|asphalt|concrete|cement|chipseal|paving_stones|metal)/;
const USUALLY_UNPAVED = /^(track|path|bridleway|footway)$/;

/**
 * Valhalla steers bicycles round a way or a gate that is closed only to cars,
 * and through one that is private to bicycles.
 */
function withBicycleAccess(tags: Tags): Tags {
  const { bicycle = '' } = tags;
  if (bicycle === 'private') return { ...tags, bicycle: 'no' };
  const isForOthers = (key: string): boolean =>
    CAR_KEYS.test(key) || (GENERAL_KEYS.test(key) && ALLOWED.test(bicycle));
  return Object.keys(tags)
    .filter(key => isForOthers(key) && RESTRICTED.test(tags[key] ?? ''))
    .reduce((opened, key) => ({ ...opened, [key]: 'yes' }), tags);
}

/** Valhalla takes every driveway to be private, whatever its other tags say. */
function withOpenDrive(tags: Tags): Tags {
  const isOpen = tags.service && ALLOWED.test(tags.bicycle ?? '');
  return isOpen ? { ...tags, service: 'public' } : tags;
}

/** Makes Valhalla's `paved_rough` mean cobbles, setts included, and nothing else. */
function withCobblesApart(tags: Tags): Tags {
  const { surface, tracktype, smoothness } = tags;
  if (surface === 'sett') return { ...tags, surface: 'cobblestone' };
  const isSmoothEnough = surface
    ? surface.includes('brick')
    : tracktype === 'grade1' || smoothness === 'intermediate';
  return isSmoothEnough ? { ...tags, surface: 'paved' } : tags;
}

/** Valhalla takes a pedestrian street for unpaved, unless told its surface. */
function withPavedStreet(tags: Tags): Tags {
  const isUntold = tags.highway === 'pedestrian' && !tags.surface;
  return isUntold ? { ...tags, surface: 'paved' } : tags;
}

function forDirect(tags: Tags): Tags {
  const opened = withOpenDrive(withBicycleAccess(tags));
  return withPavedStreet(withCobblesApart(opened));
}

function isRough({ highway = '', surface, bicycle }: Tags): boolean {
  if (surface) return !PAVED.test(surface);
  if (highway === 'path' && bicycle === 'designated') return false;
  return USUALLY_UNPAVED.test(highway);
}

/**
 * To Valhalla a metre of dirt counts as about three of lane, and a metre of
 * gravel as about five: just what Quiet asks of main roads and rough going.
 * These surfaces only steer. Riders are told what the Direct network holds.
 */
function forQuiet(original: Tags): Tags {
  const tags = forDirect(original);
  if (!tags.highway) return tags;
  if (isRough(tags)) return { ...tags, surface: 'gravel' };
  if (MAIN_ROAD.test(tags.highway)) {
    return { ...tags, surface: 'dirt', maxspeed: '60' };
  }
  // The emptiest lanes often have the highest limit, which Valhalla shuns.
  return LANE.test(tags.highway) ? { ...tags, maxspeed: '40' } : tags;
}

export const ROUTING_TAGS: Record<RoadChoice, Retag> = {
  direct: forDirect,
  quiet: forQuiet,
};
