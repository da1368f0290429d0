// A scanner that decodes whatever picture the world's camera is pointed at.

import jsQR from 'jsqr';
import { useEffect, useSyncExternalStore, type ComponentType } from 'react';
import type { QrScannerProps } from '../../../src/device/media';
import type { World } from '../../standIns/world';

function decode(image: HTMLImageElement): string | undefined {
  const { naturalWidth: width, naturalHeight: height } = image;
  const brush = new OffscreenCanvas(width, height).getContext('2d');
  if (!brush) return undefined;
  brush.drawImage(image, 0, 0);
  return jsQR(brush.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

export function createQrScanner(world: World): ComponentType<QrScannerProps> {
  return function QrScanner({ onScan, onUnavailable }) {
    const { cameraSees, grantsPermissions } = useSyncExternalStore(
      world.subscribe,
      world.get
    );
    useEffect(() => {
      if (!grantsPermissions) onUnavailable('refused');
    }, [grantsPermissions, onUnavailable]);

    return (
      <div style={{ position: 'absolute', inset: 0, background: '#222' }}>
        {cameraSees && (
          <img
            alt=""
            src={cameraSees}
            style={{ width: '100%', height: '100%', objectFit: 'contain' }}
            onLoad={({ currentTarget }) => {
              const text = decode(currentTarget);
              if (text) onScan(text);
            }}
          />
        )}
      </div>
    );
  };
}
