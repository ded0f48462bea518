import type { ReactElement } from 'react';
import type { AmountValue } from '../../components/amount';
import { EntryRow, type EntryRowVariant } from '../../components/entry-row';
import { Span } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useTheme } from '../../components/use-theme';
import type { Transaction } from '../../lib/records';
import {
  highlightAmount,
  highlightName,
  type HighlightParts,
  highlightSnippet,
  highlightText,
} from '../../lib/search-highlight';
import type { SearchTerms } from '../../lib/search-query';
import { useCategoryIndex } from '../../queries/category-index';
import { useLocale } from '../../stores/device-store';
import { joinLabels } from '../entries/entry-labels';

function Highlight({ before, match, after }: HighlightParts): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {before}
      <Span
        isBold
        color="primary"
        style={{ backgroundColor: colors.primaryContainer }}
      >
        {match}
      </Span>
      {after}
    </>
  );
}

type MatchRowProps = {
  variant: EntryRowVariant;
  record: Pick<Transaction, 'name' | 'note' | 'categoryId'>;
  terms: SearchTerms;
  /** A matching note or category is appended to it. */
  subtitle: string;
  /** Whether the subtitle names the category even when the match is elsewhere. */
  showsCategory?: boolean;
  amount: AmountValue;
  onPress: () => void;
};

/** A result with its match highlighted. When the name does not match, the subtitle shows the note or category that does. */
export function MatchRow({
  variant,
  record: { name, note, categoryId },
  terms: { normalizedText, amountText },
  subtitle,
  showsCategory = false,
  amount,
  onPress,
}: MatchRowProps): ReactElement {
  const { decimalSeparator } = useLocale();
  const { getCategory, getTopLevelCategory } = useCategoryIndex();
  const formattedAmount = useFormatAmount()(
    amount.amountMinor,
    amount.currency,
    amount,
  );
  const category = getCategory(categoryId);

  const nameParts = highlightName(name, normalizedText);
  const amountParts = amountText
    ? highlightAmount(formattedAmount, amountText, decimalSeparator)
    : null;
  const detailParts = nameParts
    ? null
    : (highlightSnippet(note, normalizedText) ??
      highlightText(category.name, normalizedText) ??
      highlightText(getTopLevelCategory(categoryId).name, normalizedText));

  const hasCategoryName =
    showsCategory && !detailParts && category.name !== name;
  const summary = joinLabels([subtitle, hasCategoryName && category.name]);
  const detail =
    detailParts && detailParts.before + detailParts.match + detailParts.after;

  return (
    <EntryRow
      variant={variant}
      category={category}
      title={nameParts ? <Highlight {...nameParts} /> : name}
      subtitle={
        detailParts ? (
          <>
            {summary} · <Highlight {...detailParts} />
          </>
        ) : (
          summary
        )
      }
      amount={amount}
      renderAmountText={() => amountParts && <Highlight {...amountParts} />}
      accessibilityLabel={[name, summary, detail, formattedAmount]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
