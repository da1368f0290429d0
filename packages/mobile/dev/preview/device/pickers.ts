// A camera that paints a landscape, and the browser's file picker.

import type {
  Photos,
  PickedDocument,
  TemporaryFile,
} from '../../../src/device/media';
import type { World } from '../../standIns/world';

export function temporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function paintLandscape(): Promise<Blob> {
  const canvas = new OffscreenCanvas(1200, 900);
  const brush = canvas.getContext('2d');
  const discs = [
    { color: '#BFE0F7', x: 600, y: 450, radius: 900 },
    { color: '#FFE9A8', x: 200 + Math.random() * 800, y: 200, radius: 90 },
    { color: '#9CC98B', x: Math.random() * 500, y: 1300, radius: 880 },
    { color: '#5E9F5B', x: 700 + Math.random() * 500, y: 1500, radius: 980 },
  ];
  for (const { color, x, y, radius } of discs) {
    if (!brush) break;
    brush.fillStyle = color;
    brush.beginPath();
    brush.arc(x, y, radius, 0, 2 * Math.PI);
    brush.fill();
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export function createPhotos(world: World): Photos {
  return {
    take: async () =>
      world.get().grantsPermissions
        ? temporaryFile(await paintLandscape())
        : 'refused',
    async pick() {
      const [file] = await chooseFiles('image/*');
      return file ? temporaryFile(file) : 'cancelled';
    },
    async pickSeveral(most) {
      const files = await chooseFiles('image/*', true);
      if (files.length === 0) return 'cancelled';
      return files.slice(0, most).map(temporaryFile);
    },
  };
}

export async function pickDocument(): Promise<PickedDocument | null> {
  const [file] = await chooseFiles('');
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
