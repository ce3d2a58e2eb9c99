import { isIP } from 'node:net';
import { hostname } from 'node:os';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../config/settings';

/** What limits are counted against. One IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * A web page can point its own name at 127.0.0.1 and then read this server's replies (DNS rebinding).
 * It cannot do so with a bare address. Production answers to any name unless some are listed.
 */
export function hostFilter({ production, host, allowedHosts }: Settings): (name: string) => boolean {
  if (production && allowedHosts.length === 0) return () => true;
  const machine = hostname().toLowerCase();
  const names = new Set(['localhost', host.toLowerCase(), machine, `${machine}.local`, ...allowedHosts]);
  return (name) => names.has(name.toLowerCase()) || isIP(name.replace(/^\[(.*)\]$/, '$1')) !== 0;
}
