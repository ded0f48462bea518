import History from 'lucide-react-native/icons/history';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getCategoryIcon } from '../../components/category-icons';
import { Chip, ChipRow } from '../../components/chip';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { COMMON_ENTRIES, type CommonEntry } from '../../lib/common-entries';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import { createCadenceInput } from '../../lib/forms/cadence-input';
import type { Kind } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { useEntrySuggestion } from '../../queries/entry-suggestion';
import { spacing } from '../../theme';
import { useEntryFormContext } from './use-entry-form';

const AS_EDIT = { shouldDirty: true };
const FREQUENCY_LABELS = { monthly: 'monthly', biweekly: 'every 2 weeks' };

function SuggestionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

function CommonEntryChips(): ReactElement {
  const { control, getValues, setValue } = useEntryFormContext();
  const kind = useWatch({ control, name: 'kind' });
  const { getCategory } = useCategoryIndex();

  function applyCommonEntry({
    name,
    categoryId,
    frequency,
  }: CommonEntry): void {
    setValue('name', name, AS_EDIT);
    if (!getValues('isCategoryChosen')) {
      setValue('categoryId', getCategory(categoryId).id, AS_EDIT);
      setValue('isCategoryChosen', true, AS_EDIT);
    }
    const repeat = getValues('repeat');
    // Monthly can be the route's preselection. Any other option was selected by hand.
    if (repeat !== 'none' && repeat !== 'month') return;
    if (frequency === 'biweekly') {
      setValue('repeat', 'custom', AS_EDIT);
      setValue('cadence', createCadenceInput('week', 2), AS_EDIT);
    } else {
      setValue('repeat', 'month', AS_EDIT);
    }
  }

  return (
    <SuggestionRow>
      {COMMON_ENTRIES[kind].map((entry) => (
        <Chip
          key={entry.name}
          label={entry.name}
          accessibilityLabel={`${entry.name}, ${FREQUENCY_LABELS[entry.frequency]}`}
          icon={getCategoryIcon(getCategory(entry.categoryId).icon)}
          onPress={() => applyCommonEntry(entry)}
        />
      ))}
    </SuggestionRow>
  );
}

/** A typed "Gym" gets the category of the Gym chip, unless the history suggests one. */
function selectCategoryId(
  suggestedId: string,
  name: string,
  kind: Kind,
): string {
  if (suggestedId !== UNCATEGORIZED_ID) return suggestedId;
  const commonEntry = COMMON_ENTRIES[kind].find(
    (entry) => entry.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return commonEntry?.categoryId ?? suggestedId;
}

/** Under the name: common bills while it is blank, then the last amount with that name. It also fills a category that the person has not chosen. */
export function NameSuggestions(): ReactElement | null {
  const { control, setValue } = useEntryFormContext();
  const [name, kind, amount, isCategoryChosen] = useWatch({
    control,
    name: ['name', 'kind', 'amount', 'isCategoryChosen'],
  });
  const suggestion = useEntrySuggestion(name, kind);
  const formatAmount = useFormatAmount();
  const { formatAmountInput } = useFormatter();
  const { getCategory } = useCategoryIndex();

  const suggestedCategoryId =
    suggestion && !isCategoryChosen
      ? getCategory(selectCategoryId(suggestion.categoryId, name, kind)).id
      : null;
  useEffect(() => {
    if (suggestedCategoryId)
      setValue('categoryId', suggestedCategoryId, AS_EDIT);
  }, [suggestedCategoryId, setValue]);

  if (name === '') return <CommonEntryChips />;
  if (amount !== '' || !suggestion?.amount) return null;

  const { amountMinor, currency } = suggestion.amount;
  return (
    <SuggestionRow>
      <Chip
        icon={History}
        label={`Use last amount, ${formatAmount(amountMinor, currency)}`}
        onPress={() => {
          setValue('currency', currency, AS_EDIT);
          setValue('amount', formatAmountInput(amountMinor, currency), AS_EDIT);
        }}
      />
    </SuggestionRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
});
