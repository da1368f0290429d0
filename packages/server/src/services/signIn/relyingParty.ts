// The ids and files that tie this server to the app, for passkeys and links.

import { linkPrefixes } from '@softpedal/shared';
import type { Settings } from '../../config/settings';
import { notFound } from '../../helpers/errors';

const APP_ID = 'app.softpedal';

export function relyingPartyId({ PUBLIC_URL }: Settings): string {
  return new URL(PUBLIC_URL).hostname;
}

export function passkeyOrigins(settings: Settings): string[] {
  const web = new URL(settings.PUBLIC_URL).origin;
  const ios = `https://${relyingPartyId(settings)}`;
  const android = settings.ANDROID_CERT_SHA256.map(
    fingerprint => `android:apk-key-hash:${fingerprint.toString('base64url')}`
  );
  return [web, ios, ...android];
}

export function appleAssociation({ APPLE_TEAM_ID }: Settings): object {
  if (!APPLE_TEAM_ID) throw notFound('file until APPLE_TEAM_ID is set');
  const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
  const components = linkPrefixes('either').map(path => ({ '/': `${path}*` }));
  return {
    webcredentials: { apps },
    applinks: { details: [{ appIDs: apps, components }] },
  };
}

function asKeytoolPrintsIt(fingerprint: Buffer): string {
  const hex = fingerprint.toString('hex').toUpperCase();
  return hex.replace(/..(?!$)/g, '$&:');
}

export function androidAssociation({ ANDROID_CERT_SHA256 }: Settings): object {
  if (ANDROID_CERT_SHA256.length === 0)
    throw notFound('file until ANDROID_CERT_SHA256 is set');
  return [
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(asKeytoolPrintsIt),
      },
    },
  ];
}
