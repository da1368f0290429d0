import type {
  NotedHours,
  PlaceKind,
  PoiCategory,
  RoadClass,
} from '@softpedal/shared';
import type { Json } from './columns';

export interface PlaceTables {
  pois: {
    id: string;
    sourceId: string;
    name: string;
    category: PoiCategory;
    lat: number;
    lng: number;
    address: string;
    phone: string | null;
    /** In OpenStreetMap's `opening_hours` notation. */
    hours: string | null;
    /** Such as BY for Bavaria. Only where the hours speak of holidays. */
    stateCode: string | null;
    /** A kiosk, or a shop that also sells coffee. */
    isCounter: boolean;
    /** False for a stop that the last import lacked, kept for those who use it. */
    onMap: boolean;
  };
  savedPois: { userId: string; poiId: string };
  stopNotes: {
    poiId: string;
    groupId: string;
    hours: Json<NotedHours>;
    phone: string | null;
    seats: number | null;
    remark: string;
    authorId: string | null;
    updatedAt: Date;
  };
  streets: {
    name: string | null;
    town: string | null;
    roadClass: RoadClass;
    polyline: string;
    /** A PostgreSQL box: `(west,south),(east,north)`. */
    bounds: string;
  };
  places: {
    kind: PlaceKind;
    label: string;
    lat: number;
    lng: number;
    /** A numbered house is found only by a search that has its number. */
    houseNumber: string | null;
    /** What the place itself is called. */
    nameWords: string;
    /** Its name and label with weight A, then nearby towns, postcode and region. */
    words: string;
  };
  /** Every word of `places`, to correct typos against. */
  placeWords: { word: string };
}
