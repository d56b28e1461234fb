import ipaddr from 'ipaddr.js';

// The prefix that providers usually delegate to one subscriber, who can use any address in it.
const IPV6_PREFIX_LENGTH = 56;

/** The key under which rate limits count ipAddress: an IPv4 address, or an IPv6 prefix. */
export function getSubscriberKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  // Converts an IPv4-mapped address, which a dual-stack listener reports, to IPv4.
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(
        `${address.toString()}/${IPV6_PREFIX_LENGTH}`,
      ).toString();
}
