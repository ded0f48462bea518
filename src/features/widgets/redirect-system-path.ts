import { router } from 'expo-router';

const TAB_PATHNAMES = ['/', '/timeline', '/insights', '/search', '/settings'];

type SystemLink = {
  /** The whole URL, such as `dueline://timeline`. */
  path: string;
  /** Whether the link launched the app. */
  initial: boolean;
};

function getPathname(url: string): string {
  const location = url.replace(/^[^:]+:|[?#].*/g, '');
  return `/${location.split('/').filter(Boolean).join('/')}`;
}

/**
 * The router opens a link to a tab by removing the screens above the tabs, without running their
 * discard guards. `dismissTo` runs them. Returns null for a link that is handled here.
 */
export function redirectSystemPath({
  path,
  initial,
}: SystemLink): string | null {
  const pathname = getPathname(path);
  if (initial || !TAB_PATHNAMES.includes(pathname) || !router.canGoBack())
    return path;
  router.dismissTo(pathname);
  return null;
}
