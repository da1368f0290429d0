// Calls to the dev server's tools, which the release server does not have.

import type { RoadClass } from '@softpedal/shared';
import axios from 'axios';

export interface Street {
  polyline: string;
  roadClass: RoadClass;
}

const tools = axios.create({ baseURL: '/dev-tools' });

export async function fetchStreets(): Promise<Street[]> {
  return (await tools.get('/streets')).data;
}
