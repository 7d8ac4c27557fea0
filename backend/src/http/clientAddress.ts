import { isIPv6 } from 'node:net';
import type { Request } from 'express';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the client's IPv4 address or IPv6 /64 prefix, since one host controls a whole /64. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!isIPv6(ip) || ip.includes('.')) {
    return ip;
  }
  const [head = [], tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT)
    .fill('0')
    .slice(head.length + tail.length);
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
