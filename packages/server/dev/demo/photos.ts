// The demo club's photos, which are drawn here: one view in three lights.

import type { MediaUpload } from '@softpedal/shared';
import sharp from 'sharp';
import { upload } from '../testing/media';
import type { TestRider } from '../testing/riders';

const LIGHTS = {
  haze: { sky: '#8FB4DC', glow: '#FBE3C6', sea: '#7FA3BF', land: '#5E8467' },
  sun: { sky: '#3F94E0', glow: '#D5ECFA', sea: '#2679B5', land: '#4F9A44' },
  dusk: { sky: '#54468F', glow: '#FCAE6B', sea: '#7A5C8C', land: '#2C3F45' },
};
const SUNS = { haze: [200, 380], sun: [560, 140], dusk: [420, 420] };

type Light = keyof typeof LIGHTS;

function drawCoastRoad(light: Light): string {
  const { sky, glow, sea, land } = LIGHTS[light];
  const [sunX, sunY] = SUNS[light];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky}"/><stop offset="1" stop-color="${glow}"/>
    </linearGradient>
    <rect width="1200" height="460" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="${sunY}" r="70" fill="#FFF4D6"/>
    <rect y="460" width="1200" height="440" fill="${sea}"/>
    <path d="M520 520Q760 300 960 330T1200 280V900H520z" fill="${land}"/>
    <path d="M520 520Q760 300 960 330T1200 280V900H520z" fill="${glow}" opacity=".3"/>
    <path d="M0 720Q300 520 640 500T1200 470V900H0z" fill="${land}"/>
    <path d="M330 900C480 720 900 680 800 490h16C980 700 720 760 680 900z" fill="${glow}" opacity=".75"/>
  </svg>`;
}

/** Gives the id of the upload. */
export async function takePhoto(
  rider: TestRider,
  light: Light,
  fields: Partial<MediaUpload> = {}
): Promise<string> {
  const drawing = Buffer.from(drawCoastRoad(light));
  const jpeg = await sharp(drawing).jpeg().toBuffer();
  return (await upload(rider, jpeg, fields).expect(201)).body.id;
}
