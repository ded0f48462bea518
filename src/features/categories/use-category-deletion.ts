import { useState } from 'react';
import { useFormatter } from '../../components/use-formatter';
import {
  type CategoryUsage,
  deleteCategory,
  readCategoryUsage,
} from '../../db/categories';
import type { CategoryIndex } from '../../lib/category-index';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import type { Category } from '../../lib/records';
import { useWrite } from '../../queries/use-write';
import { describeWriteFailure } from '../../queries/write-failure';
import { useDatabase } from '../../stores/database-context';
import { useServices } from '../../stores/services-context';
import { useShowToast } from '../../stores/toast-store';

const FAILURE_SUMMARY = 'Couldn’t delete';

type CategoryDeletion = {
  /** Set while the deletion waits for a replacement. */
  usage: CategoryUsage | null;
  isPending: boolean;
  /** Deletes an unused category. For one in use, it sets `usage`. */
  startDeletion(category: Category): Promise<void>;
  completeDeletion(category: Category, replacementId: string): Promise<void>;
  cancelDeletion(): void;
};

export function useCategoryDeletion(
  index: CategoryIndex,
  onDeleted: () => void,
): CategoryDeletion {
  const database = useDatabase();
  const { dialogs } = useServices();
  const { formatCount } = useFormatter();
  const showToast = useShowToast();
  const { write, isPending } = useWrite();
  const [usage, setUsage] = useState<CategoryUsage | null>(null);

  async function completeDeletion(
    category: Category,
    replacementId: string,
  ): Promise<void> {
    const result = await write(
      () => deleteCategory(database, category.id, replacementId),
      {
        successMessage: `${category.name} deleted`,
        failureSummary: FAILURE_SUMMARY,
      },
    );
    if (result.ok) onDeleted();
  }

  async function deleteUnusedCategory(category: Category): Promise<void> {
    const { length } = index.listSubcategories(category.id);
    const isConfirmed =
      length === 0 ||
      (await dialogs.confirm({
        title: `Delete ${category.name}?`,
        message: `Its ${formatCount(length, 'subcategory', 'subcategories')} will be deleted too.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) await completeDeletion(category, UNCATEGORIZED_ID);
  }

  async function startDeletion(category: Category): Promise<void> {
    try {
      const counts = await readCategoryUsage(database, category.id);
      if (counts.scheduleCount + counts.transactionCount > 0) setUsage(counts);
      else await deleteUnusedCategory(category);
    } catch (error) {
      const message = describeWriteFailure(error, FAILURE_SUMMARY);
      showToast({ message, tone: 'error' });
    }
  }

  return {
    usage,
    isPending,
    startDeletion,
    completeDeletion,
    cancelDeletion: () => setUsage(null),
  };
}
