import ipaddr from 'ipaddr.js';

/** The unit that limits count by: an IPv4 address, or the /64 prefix that one IPv6 client controls. */
export function normalizeIp(ip = ''): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
