// Photos and voice notes for tests, made in code and uploaded as a phone does.

import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import type { Media, MediaUpload } from '@softpedal/shared';
import sharp, { type Sharp } from 'sharp';
import type { Test } from 'supertest';
import type { StandInServer } from '../standInServer';
import type { TestRider } from './riders';

const SAMPLES_PER_SECOND = 8000;
const WAV_HEADER_BYTES = 44;

export function picture(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Silence, as 8-bit mono PCM. */
export function wavBytes(seconds: number): Buffer {
  const samples = Math.round(seconds * SAMPLES_PER_SECOND);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples, 128);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  wav.writeUInt32LE(SAMPLES_PER_SECOND, 28); // Bytes a second
  wav.writeUInt16LE(1, 32); // Bytes a sample
  wav.writeUInt16LE(8, 34); // Bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples, 40);
  return wav;
}

export function upload(
  rider: TestRider,
  bytes: Buffer,
  fields: Partial<MediaUpload> = {}
): Test {
  return rider.api
    .post('/media')
    .field({ id: randomUUID(), ownerId: rider.id, kind: 'photo', ...fields })
    .attach('file', bytes, 'upload.jpg');
}

/** Sends all of a voice note's form but its end. `finish` gives the status. */
export function beginUpload(
  server: { url: string },
  rider: TestRider,
  id: string
): { status: Promise<number>; cut(): void; finish(): Promise<number> } {
  const part = '--b\r\nContent-Disposition: form-data; name=';
  const fields = { id, ownerId: rider.id, kind: 'voice' };
  const sending = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${rider.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => undefined);
  for (const [name, value] of Object.entries(fields)) {
    sending.write(`${part}"${name}"\r\n\r\n${value}\r\n`);
  }
  sending.write(`${part}"file"; filename="a"\r\n\r\n`);
  sending.write(wavBytes(1));
  const status = new Promise<number>(resolve =>
    sending.on('response', answer => resolve(answer.resume().statusCode ?? 0))
  );

  return {
    status,
    cut: () => void sending.destroy(),
    finish() {
      sending.end('\r\n--b--');
      return status;
    },
  };
}

export async function newPhoto(
  rider: TestRider,
  fields: Partial<MediaUpload> = {}
): Promise<Media> {
  const bytes = await picture().jpeg().toBuffer();
  return (await upload(rider, bytes, fields).expect(201)).body;
}

export async function newVoiceNote(
  rider: TestRider,
  fields: Partial<MediaUpload> = {}
): Promise<Media> {
  const sent = upload(rider, wavBytes(2), { kind: 'voice', ...fields });
  return (await sent.expect(201)).body;
}

export async function usedBytes(rider: TestRider): Promise<number> {
  return (await rider.api.get('/me').expect(200)).body.storageUsedBytes;
}

/** Every file that the server has on its disk. */
export async function storedFiles(server: StandInServer): Promise<string[]> {
  const entries = await readdir(server.context.settings.DATA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}
