// Which network a caller is on, for the limits on signing in.

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** All of an IPv4 address. With IPv6 one home has a whole /56 to choose from. */
const PREFIX_BYTES = 7;

export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, PREFIX_BYTES).join('.');
}
