import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import {
  deleteTransaction,
  type TransactionDetail,
} from '../../db/transactions';
import { getEntryEditorRoute, getPlanEditorRoute } from '../../lib/routes';
import { useWrite } from '../../queries/use-write';
import { LABELS_BY_KIND } from '../entries/entry-labels';

export function TransactionActions({
  detail: { transaction, schedule },
}: {
  detail: TransactionDetail;
}): ReactElement {
  const { write, isPending } = useWrite();
  const { id, name, kind, occurrenceDate } = transaction;
  const labels = LABELS_BY_KIND[kind];
  const settlesOccurrence = schedule !== null && occurrenceDate !== null;
  const conversion = { convertedTransactionId: id };

  async function deletePayment(): Promise<void> {
    const result = await write((database) => deleteTransaction(database, id), {
      successMessage: `${name} ${settlesOccurrence ? labels.markedUnpaid : 'deleted'}`,
      failureSummary: 'Couldn’t delete',
    });
    if (result.ok) closeScreen();
  }

  return (
    <>
      {schedule === null && (
        <ListGroup>
          <ListRow
            icon={Repeat}
            label="Make it recurring"
            onPress={() => router.push(getEntryEditorRoute(conversion))}
          />
          <ListRow
            icon={Layers}
            label="Convert to installment plan"
            onPress={() => router.push(getPlanEditorRoute(conversion))}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          isDanger
          icon={Trash}
          label={
            settlesOccurrence
              ? `Delete and ${labels.markUnpaid.toLowerCase()}`
              : 'Delete'
          }
          isDisabled={isPending}
          onPress={deletePayment}
        />
      </ListGroup>
    </>
  );
}
