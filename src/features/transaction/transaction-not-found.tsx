import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';

export function TransactionNotFound(): ReactElement {
  return (
    <EmptyState
      icon={ReceiptText}
      title="Payment not found"
      message="It has been deleted, or the link that you followed is out of date."
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}
