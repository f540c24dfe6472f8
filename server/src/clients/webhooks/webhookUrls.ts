import {isIPv4} from 'node:net';

/** An entry of `allowedHosts` is a host, or a host and its port. */
export function isHostListed(url: URL, allowedHosts: string[]): boolean {
  return allowedHosts.includes(url.hostname) || allowedHosts.includes(url.host);
}

/** Checks what the text of a URL shows. `postWebhook` checks the host's addresses as it connects. */
export function isUrlAllowed(text: string, allowedHosts: string[]): boolean {
  const url = URL.parse(text);
  // Credentials would show in Settings and stay in Activity.
  if (!url || url.username || url.password) {
    return false;
  }
  if (isHostListed(url, allowedHosts)) {
    return url.protocol === 'https:' || url.protocol === 'http:';
  }
  const isIpAddress = isIPv4(url.hostname) || url.hostname.startsWith('[');
  return url.protocol === 'https:' && !isIpAddress;
}
