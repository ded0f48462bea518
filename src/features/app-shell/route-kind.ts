export type RouteKind = 'tabs' | 'modal' | 'sheet' | 'pushed';

/** A route's path under app/ decides how it is presented, so adding a route needs no change to a layout. */
const ROUTE_KINDS: readonly { pattern: RegExp; kind: RouteKind }[] = [
  { pattern: /^\(tabs\)$/, kind: 'tabs' },
  { pattern: /^edit\//, kind: 'modal' },
  { pattern: /^quick-entry$/, kind: 'modal' },
  { pattern: /^sheet\//, kind: 'sheet' },
];

export function getRouteKind(routeName: string): RouteKind {
  const entry = ROUTE_KINDS.find(({ pattern }) => pattern.test(routeName));
  return entry?.kind ?? 'pushed';
}
