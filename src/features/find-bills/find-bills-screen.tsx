import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { ScreenIntro } from '../../components/screen-intro';
import { useFormatter } from '../../components/use-formatter';
import { getEntryEditorRoute, IMPORT_ROUTE } from '../../lib/routes';
import { useScheduleSuggestions } from '../../queries/recurring-suggestions';
import { spacing } from '../../theme';
import { SuggestionCard } from './suggestion-card';

export function FindBillsScreen(): ReactElement {
  const search = useScheduleSuggestions();
  const { formatCount } = useFormatter();
  const contentInsets = useContentInsets('stack');
  const transactionCount = search.data?.transactionCount ?? 0;

  const emptyState = (
    <EmptyState
      icon={CalendarSearch}
      title={
        transactionCount > 0
          ? 'No regular payments found'
          : 'Nothing to search yet'
      }
      message={
        transactionCount > 0
          ? `Dueline looked through ${formatCount(transactionCount, 'payment')}. A monthly bill shows up once it has been paid three times.`
          : 'Import a few months from your bank or a spreadsheet, and Dueline will spot the payments that repeat.'
      }
      action={{
        label: 'Import CSV',
        onPress: () => router.replace(IMPORT_ROUTE),
      }}
      secondaryAction={{
        label: 'Add bill',
        onPress: () => router.push(getEntryEditorRoute({ repeat: 'monthly' })),
      }}
    />
  );

  return (
    <Screen title="Find my bills" isScrollable={false}>
      <QueryContent
        query={search}
        isFullScreen
        isEmpty={({ suggestions }) => suggestions.length === 0}
        emptyState={emptyState}
      >
        {({ suggestions }) => (
          <FlashList
            data={suggestions}
            contentContainerStyle={contentInsets}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <ScreenIntro
                title={formatCount(suggestions.length, 'regular payment')}
                message="Add one to see it coming. Its past payments become its history."
              />
            }
            renderItem={({ item }) => (
              <View style={styles.item}>
                <SuggestionCard suggestion={item} />
              </View>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
});
