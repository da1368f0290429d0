// The types of the tables, as the migrations leave them.

import type { AccountTables } from './accounts';
import type { ChatTables } from './chat';
import type { GroupTables } from './groups';
import type { LinkTables } from './links';
import type { MapTables } from './maps';
import type { MediaTables } from './media';
import type { NotificationTables } from './notifications';
import type { PlaceTables } from './places';
import type { RideTables } from './rides';
import type { SafetyTables } from './safety';

export interface Tables
  extends
    AccountTables,
    ChatTables,
    GroupTables,
    LinkTables,
    MapTables,
    MediaTables,
    NotificationTables,
    PlaceTables,
    RideTables,
    SafetyTables {}
