import type { UseQueryResult } from '@tanstack/react-query';
import {
  readTransactionDetail,
  type TransactionDetail,
} from '../db/transactions';
import { useDatabaseQuery } from './use-database-query';

/** The data is null when no transaction has this id. */
export function useTransactionDetail(
  id: string,
): UseQueryResult<TransactionDetail | null> {
  return useDatabaseQuery(['transactionDetail', id], (database) =>
    readTransactionDetail(database, id),
  );
}
