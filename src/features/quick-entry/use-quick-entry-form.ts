import { useState } from 'react';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useIsAmountMasked } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { ChangeSet } from '../../db/changes';
import type { Database } from '../../db/database';
import { markOccurrencePaid } from '../../db/payments';
import { createTransaction } from '../../db/transactions';
import { parseAmount, type ParseAmountOptions } from '../../lib/money';
import { applyKeypadKey, type KeypadKey } from '../../lib/quick-entry';
import type { Category } from '../../lib/records';
import { buildTransactionDraft } from '../../lib/schedules/drafts';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useWrite } from '../../queries/use-write';
import { useLocale, useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { useSettings } from '../../stores/settings-store';
import { joinLabels, LABELS_BY_KIND } from '../entries/entry-labels';
import { getOccurrenceKey } from '../entries/occurrence-keys';

type QuickEntryForm = {
  amountOptions: ParseAmountOptions;
  amountText: string;
  amountError: string | undefined;
  name: string;
  isBusy: boolean;
  changeAmountText(text: string): void;
  pressKey(key: KeypadKey): void;
  changeName(name: string): void;
  saveEntry(category: Category): void;
  /** Pays the typed amount, or the planned one when nothing is typed. */
  payOccurrence(occurrence: Occurrence): void;
};

export function useQuickEntryForm(isPrivate: boolean): QuickEntryForm {
  const { createId, haptics } = useServices();
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const { describeAmountError, formatMoney } = useFormatter();
  const currency = useSettings((settings) => settings.currency);
  const isAmountMasked = useIsAmountMasked();
  const { write, isPending } = useWrite();
  const [amountText, setAmountText] = useState('');
  const [amountError, setAmountError] = useState<string>();
  const [name, setName] = useState('');
  // The screen still takes taps while it is being dismissed.
  const [isSaved, setIsSaved] = useState(false);
  const { leaveScreen } = useDiscardGuard(
    amountText !== '' || name.trim() !== '',
  );

  const amountOptions = { currency, decimalSeparator };
  // A private toast omits the name too, because a name can contain digits.
  const isToastPrivate = isPrivate || isAmountMasked;

  /** Returns null, and shows the error, when the typed amount is invalid. */
  function validateAmount(): number | null {
    const result = parseAmount(amountText, amountOptions);
    if (result.ok) return result.amountMinor;
    haptics.playFeedback('error');
    setAmountError(describeAmountError(result.reason, currency));
    return null;
  }

  async function writeAndClose(
    task: (database: Database) => Promise<ChangeSet<void>>,
    successMessage: string,
  ): Promise<void> {
    if (isSaved) return;
    const result = await write(task, { successMessage });
    if (!result.ok) return;
    setIsSaved(true);
    leaveScreen();
  }

  function saveEntry(category: Category): void {
    const amountMinor = validateAmount();
    if (amountMinor === null) return;
    const draft = buildTransactionDraft({
      id: createId(),
      name: name.trim() || category.name,
      kind: category.kind,
      amountMinor,
      currency,
      categoryId: category.id,
      date: today,
      createdVia: 'quick',
    });
    void writeAndClose(
      (database) => createTransaction(database, draft),
      isToastPrivate
        ? `${LABELS_BY_KIND[category.kind].name} saved`
        : joinLabels([
            `${draft.name} saved`,
            formatMoney(amountMinor, currency),
          ]),
    );
  }

  function payOccurrence(occurrence: Occurrence): void {
    const amountMinor =
      amountText === '' ? occurrence.amountMinor : validateAmount();
    if (amountMinor === null) return;
    const { kind, name: scheduleName } = occurrence.schedule;
    const { markedPaid } = LABELS_BY_KIND[kind];
    void writeAndClose(
      (database) =>
        markOccurrencePaid(database, getOccurrenceKey(occurrence), {
          today,
          amountMinor,
          date: today,
        }),
      isToastPrivate
        ? `${LABELS_BY_KIND[kind].name} ${markedPaid}`
        : joinLabels([
            `${scheduleName} ${markedPaid}`,
            formatMoney(amountMinor, currency),
          ]),
    );
  }

  return {
    amountOptions,
    amountText,
    amountError,
    name,
    isBusy: isPending || isSaved,
    changeAmountText(text) {
      setAmountError(undefined);
      setAmountText(text);
    },
    pressKey(key) {
      haptics.playFeedback('selection');
      setAmountError(undefined);
      setAmountText((text) => applyKeypadKey(text, key, amountOptions));
    },
    changeName: setName,
    saveEntry,
    payOccurrence,
  };
}
