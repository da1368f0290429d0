// A software WebAuthn authenticator that holds one passkey. As with passkeys
// that sync between phones, its signature counter stays at zero.

import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import type { AssertedCredential, NewCredential } from '@softpedal/shared';

const PRESENT_AND_VERIFIED = 0b101;
const HAS_CREDENTIAL = 0b100_0000;
const COUNTER = Buffer.alloc(4);
const UNKNOWN_MODEL = Buffer.alloc(16);

type CborValue = Parameters<typeof isoCBOR.encode>[0];

export interface Authenticator {
  create(options: { challenge: string }, origin: string): NewCredential;
  assert(options: { challenge: string }, origin: string): AssertedCredential;
}

function sha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function cborMap(...entries: [string | number, CborValue][]): Buffer {
  return Buffer.from(isoCBOR.encode(new Map(entries)));
}

function clientData(type: string, challenge: string, origin: string): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

export function newAuthenticator(relyingPartyId: string): Authenticator {
  const id = randomBytes(16);
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x = '', y = '' } = keys.publicKey.export({ format: 'jwk' });
  const publicKey = cborMap(
    [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
    [cose.COSEKEYS.alg, cose.COSEALG.ES256],
    [cose.COSEKEYS.crv, cose.COSECRV.P256],
    [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
    [cose.COSEKEYS.y, Buffer.from(y, 'base64url')]
  );
  const header = (flags: number): Buffer =>
    Buffer.concat([sha256(relyingPartyId), Buffer.of(flags), COUNTER]);

  return {
    create({ challenge }, origin) {
      const client = clientData('webauthn.create', challenge, origin);
      const authData = Buffer.concat([
        header(PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
        UNKNOWN_MODEL,
        Buffer.of(0, id.length),
        id,
        publicKey,
      ]);
      const attestation = cborMap(
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData]
      );
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: client.toString('base64url'),
          attestationObject: attestation.toString('base64url'),
        },
      };
    },
    assert({ challenge }, origin) {
      const client = clientData('webauthn.get', challenge, origin);
      const authData = header(PRESENT_AND_VERIFIED);
      const signed = Buffer.concat([authData, sha256(client)]);
      const signature = sign('sha256', signed, keys.privateKey);
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: authData.toString('base64url'),
          signature: signature.toString('base64url'),
        },
      };
    },
  };
}
