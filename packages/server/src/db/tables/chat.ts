import type { ChannelKind } from '@softpedal/shared';
import type { Generated } from 'kysely';

export interface ChatTables {
  channels: {
    id: Generated<string>;
    kind: ChannelKind;
    name: Generated<string>;
    groupId: string | null;
    rideId: string | null;
    position: Generated<number>;
  };
}
