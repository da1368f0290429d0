// Calls to the dev server's tools, which the release server does not have.

import type { RoadClass, Route } from '@softpedal/shared';
import axios from 'axios';

export interface Shape {
  kind: RoadClass | 'wood' | 'water' | 'coast';
  polyline: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Demo {
  riders: { name: string; email: string; role: string }[];
  /** Null when the demo club could not be made. */
  loop: Route | null;
}

export const devTools = axios.create({ baseURL: '/dev-tools' });

export const fetchShapes = async (): Promise<Shape[]> =>
  (await devTools.get('/map')).data;
export const fetchMail = async (): Promise<Mail[]> =>
  (await devTools.get('/mail')).data;
export const fetchDemo = async (): Promise<Demo> =>
  (await devTools.get('/demo')).data;
