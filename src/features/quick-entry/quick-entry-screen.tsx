import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/button';
import { getCategoryIcon } from '../../components/category-icons';
import { Chip, ChipRow } from '../../components/chip';
import { contentColumnStyle } from '../../components/content-insets';
import { FieldError } from '../../components/field-error';
import { StickyFooter } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useIsLargeText } from '../../components/use-is-large-text';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import { findOccurrenceByName, rankCategories } from '../../lib/quick-entry';
import { LIMITS } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { useQuickEntryChoices } from '../../queries/quick-entry';
import { sizes, spacing } from '../../theme';
import { AmountDisplay } from './amount-display';
import { DueBillOffer } from './due-bill-offer';
import { Keypad } from './keypad';
import { PrivacyHeader } from './privacy-header';
import { useEntryPrivacy } from './use-entry-privacy';
import { useIsTallWindow } from './use-is-tall-window';
import { useQuickEntryForm } from './use-quick-entry-form';

type QuickEntryScreenProps = {
  /** True for a widget, the control, the Action Button, Siri or a link. */
  isOpenedExternally: boolean;
};

export function QuickEntryScreen({
  isOpenedExternally,
}: QuickEntryScreenProps): ReactElement {
  const { isPrivate, isRevealed, setIsPrivate, setIsRevealed } =
    useEntryPrivacy(isOpenedExternally);
  const form = useQuickEntryForm(isPrivate);
  const { data: choices, isError } = useQuickEntryChoices();
  const categoryIndex = useCategoryIndex();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTallWindow = useIsTallWindow();
  const isLargeText = useIsLargeText();
  const [pickedCategoryId, setPickedCategoryId] = useState<string>();

  // The history only orders the chips, so an entry can be saved without it.
  const categories =
    choices?.categories ?? (isError ? rankCategories(categoryIndex, []) : []);
  const category =
    categories.find(({ id }) => id === pickedCategoryId) ??
    categories.find(({ kind }) => kind === 'expense') ??
    categoryIndex.getCategory(UNCATEGORIZED_ID);
  const dueOccurrence = findOccurrenceByName(
    choices?.dueOccurrences ?? [],
    form.name,
    form.amountOptions.currency,
  );
  const isMasked = isPrivate && !isRevealed;
  // In a short window or with large text, the offer takes the height of the caption and the gaps, so that the chips stay visible.
  const isCompact = (!isTallWindow || isLargeText) && Boolean(dueOccurrence);

  function getCaption(): string {
    if (!isMasked)
      return category.kind === 'income' ? 'Received today' : 'Spent today';
    return form.amountText === ''
      ? 'Type an amount. It stays hidden.'
      : 'Hold the eye to see the amount';
  }

  return (
    <View style={styles.fill}>
      <PrivacyHeader
        isPrivate={isPrivate}
        isRevealed={isRevealed}
        onChangePrivate={setIsPrivate}
        onChangeRevealed={setIsRevealed}
      />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentColumnStyle,
          styles.content,
          isCompact && styles.compactContent,
        ]}
      >
        {/* While the keyboard covers the keypad, the fields move up to stay clear of it. */}
        <View style={[styles.amount, !isKeyboardVisible && styles.growing]}>
          <AmountDisplay
            {...form.amountOptions}
            amountText={form.amountText}
            isMasked={isMasked}
            onChangeText={form.changeAmountText}
          />
          {form.amountError && <FieldError message={form.amountError} />}
          {!form.amountError && !isCompact && (
            <Text variant="caption" color="textSecondary" align="center">
              {getCaption()}
            </Text>
          )}
        </View>
        <ListGroup>
          <TextField
            icon={Pencil}
            label="Name"
            placeholder="Name (optional)"
            value={form.name}
            onChangeText={form.changeName}
            maxLength={LIMITS.nameLength}
            returnKeyType="done"
          />
        </ListGroup>
        {dueOccurrence && (
          <DueBillOffer
            occurrence={dueOccurrence}
            isMasked={isMasked}
            onAccept={() => form.payOccurrence(dueOccurrence)}
          />
        )}
        <View role="radiogroup" aria-label="Category" style={styles.chips}>
          <ChipRow>
            {categories.map(({ id, name, icon }) => (
              <Chip
                key={id}
                label={name}
                icon={getCategoryIcon(icon)}
                isSelected={id === category.id}
                onPress={() => setPickedCategoryId(id)}
              />
            ))}
          </ChipRow>
        </View>
      </ScrollView>
      <View style={contentColumnStyle}>
        <Keypad
          {...form.amountOptions}
          onPressKey={form.pressKey}
          onClear={() => form.changeAmountText('')}
        />
      </View>
      <StickyFooter>
        <Button
          label="Save"
          isBusy={form.isBusy}
          onPress={() => form.saveEntry(category)}
        />
      </StickyFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.row },
  compactContent: { gap: spacing.xs, paddingBottom: 0 },
  amount: { alignItems: 'center', justifyContent: 'center' },
  growing: { flexGrow: 1 },
  chips: { minHeight: sizes.touchTarget },
});
