import { isIPv6, SocketAddress } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** Returns an IPv4 address whole, and the /64 of an IPv6 address: one subscriber has all of it. */
export function getNetworkPrefix(ipAddress: string): string {
  if (!isIPv6(ipAddress)) return ipAddress;

  // The canonical form is in lower case, has no leading zeros, and writes a mapped IPv4 address
  // in dotted notation.
  const { address } = new SocketAddress({ address: ipAddress, family: 'ipv6' });
  if (address.includes('.')) return address.slice(address.lastIndexOf(':') + 1);

  const [head = [], tail = []] = address.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...zeroGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':')}::/64`;
}
