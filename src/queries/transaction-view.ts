import type { UseQueryResult } from '@tanstack/react-query';
import {
  readTransactionView,
  type TransactionView,
} from '../db/transaction-view';
import { useDatabaseQuery } from './use-database-query';

export function useTransactionView(
  id: string,
): UseQueryResult<TransactionView> {
  return useDatabaseQuery(['transactionView', id], (database) =>
    readTransactionView(database, id),
  );
}
