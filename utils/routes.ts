/** Whether `link` is a path in this app rather than an address that leaves it. */
export function isInAppRoute(link: unknown): link is `/${string}` {
  return typeof link === 'string' && /^\/(?![/\\])\S*$/.test(link);
}
