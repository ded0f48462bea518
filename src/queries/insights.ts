import type { UseQueryResult } from '@tanstack/react-query';
import {
  type FigureRows,
  readBreakdown,
  readFigureRows,
  readTrend,
} from '../db/insights';
import type { Breakdown } from '../lib/insights/breakdown';
import type { FigureFilter } from '../lib/insights/filter';
import type { Trend } from '../lib/insights/trend';
import type { DateRange } from '../lib/local-date';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

export function useTrend(range: DateRange): UseQueryResult<Trend> {
  const today = useToday();
  return useDatabaseQuery(['trend', range, today], (database) =>
    readTrend(database, range, today),
  );
}

export function useBreakdown(
  filter: FigureFilter,
): UseQueryResult<Breakdown | null> {
  const today = useToday();
  return useDatabaseQuery(['breakdown', filter, today], (database) =>
    readBreakdown(database, filter, today),
  );
}

export function useFigureRows(
  filter: FigureFilter,
  transactionLimit: number,
): UseQueryResult<FigureRows | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['figureRows', filter, transactionLimit, today],
    (database) => readFigureRows(database, filter, transactionLimit, today),
  );
}
