import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactElement,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { closeScreen } from '../../components/close-screen';
import {
  contentColumnStyle,
  useContentInsets,
} from '../../components/content-insets';
import { EmptyState } from '../../components/empty-state';
import { StickyFooter } from '../../components/form-screen';
import { getGroupPosition, GroupedItem } from '../../components/list-group';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { Ledger } from '../../lib/schedules/ledger';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { getPastPaymentBatch } from '../../lib/schedules/past-payments';
import { sumUnpaidBefore } from '../../lib/schedules/unpaid-totals';
import { useLedger } from '../../queries/ledger';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { ScheduleNotFound } from '../schedule-detail/schedule-not-found';
import { PastPaymentRow } from './past-payment-row';
import { PastPaymentsFooter } from './past-payments-footer';
import { PastPaymentsHeader } from './past-payments-header';
import { createSelectionStore } from './selection-store';

// FlashList remounts when `renderScrollComponent` changes, so the height cannot be a closure's variable.
const FooterHeightContext = createContext(0);

function RowScrollView(props: ScrollViewProps): ReactElement {
  const bottomOffset = useContext(FooterHeightContext) + spacing.lg;
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} {...props} />;
}

function PastPaymentsForm({ ledger }: { ledger: Ledger }): ReactElement {
  const today = useToday();
  const contentInsets = useContentInsets('modal');
  const listRef = useRef<FlashListRef<Occurrence>>(null);
  const [store] = useState(createSelectionStore);
  const [footerHeight, setFooterHeight] = useState(0);
  const batch = useMemo(
    () => getPastPaymentBatch(ledger, today),
    [ledger, today],
  );
  const { occurrences } = batch;

  return (
    <FooterHeightContext value={footerHeight}>
      <View style={[contentColumnStyle, styles.list]}>
        <FlashList
          ref={listRef}
          data={occurrences}
          keyExtractor={({ occurrenceDate }) => occurrenceDate}
          renderItem={({ item, index }) => (
            <GroupedItem position={getGroupPosition(index, occurrences.length)}>
              <PastPaymentRow occurrence={item} store={store} />
            </GroupedItem>
          )}
          ListHeaderComponent={
            <PastPaymentsHeader ledger={ledger} batch={batch} store={store} />
          }
          renderScrollComponent={RowScrollView}
          // A focused input that scrolled away would be recycled for another date.
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            ...contentInsets,
            paddingBottom: spacing.lg,
          }}
        />
      </View>
      <StickyFooter
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <PastPaymentsFooter
          schedule={ledger.schedule}
          occurrences={occurrences}
          store={store}
          onInvalidRow={(index) => {
            Keyboard.dismiss();
            void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
          }}
        />
      </StickyFooter>
    </FooterHeightContext>
  );
}

export function PastPaymentsScreen({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement {
  const today = useToday();
  const query = useLedger(scheduleId);
  const caughtUpState = (
    <EmptyState
      icon={CircleCheck}
      title="All caught up"
      message="Every payment before today is already recorded or skipped."
      action={{ label: 'Done', onPress: closeScreen }}
    />
  );

  return (
    <Screen title="Past payments" isScrollable={false}>
      <QueryContent
        query={query}
        isFullScreen
        isEmpty={(ledger) =>
          !ledger || sumUnpaidBefore(ledger, today).count === 0
        }
        emptyState={query.data ? caughtUpState : <ScheduleNotFound />}
      >
        {(ledger) =>
          ledger && (
            <PastPaymentsForm key={ledger.schedule.id} ledger={ledger} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list's content has the screen margin.
  list: { flex: 1, paddingHorizontal: 0 },
});
