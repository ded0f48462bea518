import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/list-row';
import { JobProgressBar } from '../../components/progress-bar';
import { useFormatter } from '../../components/use-formatter';
import { spacing } from '../../theme';

type FileShareRowProps = Pick<
  ListRowProps,
  'label' | 'subtitle' | 'leading' | 'onPress'
> & { progress: number | null };

/** A row that shows a progress bar while its file is being written. */
export function FileShareRow({
  progress,
  ...rowProps
}: FileShareRowProps): ReactElement {
  const { formatPercent } = useFormatter();
  if (progress === null) return <ListRow {...rowProps} />;
  return (
    <>
      <ListRow
        {...rowProps}
        value={formatPercent(progress)}
        hasChevron={false}
      />
      <View style={styles.progress}>
        <JobProgressBar progress={progress} label="Preparing your file" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
