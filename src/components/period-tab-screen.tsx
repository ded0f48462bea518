import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_DATE, MIN_DATE } from '../lib/local-date';
import { PeriodNavigator } from './period-navigator';
import { TabScreen } from './screen';
import { SegmentedControl } from './segmented-control';
import { type Period, PERIOD_UNIT_OPTIONS } from './use-period';

type PeriodTabScreenProps = Pick<
  ComponentProps<typeof PeriodNavigator>,
  'disclosure'
> & {
  title: string;
  period: Period;
  /** Such as "January 2027". */
  periodTitle: string;
  /** Stays under the period's title while the content scrolls. */
  pinnedContent?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

/** A tab that shows one month or year, with the controls that choose it. */
export function PeriodTabScreen({
  period,
  periodTitle,
  disclosure,
  pinnedContent,
  ...screenProps
}: PeriodTabScreenProps): ReactElement {
  const { unit, range } = period;
  return (
    <TabScreen
      {...screenProps}
      actions={
        <SegmentedControl
          isCompact
          label="Period"
          options={PERIOD_UNIT_OPTIONS}
          value={unit}
          onChange={period.setUnit}
        />
      }
      pinnedContent={
        <View>
          <PeriodNavigator
            title={periodTitle}
            unit={unit}
            onPrevious={period.showPrevious}
            onNext={period.showNext}
            isPreviousDisabled={range.from <= MIN_DATE}
            isNextDisabled={range.to >= MAX_DATE}
            onToday={period.isCurrent ? undefined : period.showToday}
            disclosure={disclosure}
          />
          {pinnedContent}
        </View>
      }
    />
  );
}
