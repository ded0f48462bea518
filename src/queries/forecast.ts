import type { UseQueryResult } from '@tanstack/react-query';
import { type Forecast, readForecast } from '../db/forecast';
import type { CurrencyCode } from '../lib/currencies';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

export function useForecast(currency: CurrencyCode): UseQueryResult<Forecast> {
  const today = useToday();
  return useDatabaseQuery(['forecast', currency, today], (database) =>
    readForecast(database, currency, today),
  );
}
