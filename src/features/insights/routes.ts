import type { FigureFilter } from '../../lib/insights/filter';

/** The filter's dates are a calendar day, month or year. */
export function getBreakdownRoute(params: FigureFilter): {
  pathname: string;
  params: FigureFilter;
} {
  return { pathname: '/breakdown', params };
}
