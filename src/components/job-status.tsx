import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { EmptyState } from './empty-state';
import { JobProgressBar } from './progress-bar';
import { Text } from './text';
import { useFormatter } from './use-formatter';

type JobStatusProps = {
  title: string;
  message: string;
  /** 0 to 1. */
  progress: number;
  onCancel?: () => void;
};

/** A screen's content while an import or a restore runs. */
export function JobStatus({
  title,
  message,
  progress,
  onCancel,
}: JobStatusProps): ReactElement {
  const { formatPercent } = useFormatter();
  return (
    <EmptyState
      title={title}
      message={message}
      secondaryAction={onCancel && { label: 'Cancel', onPress: onCancel }}
      illustration={
        <View style={styles.progress}>
          <Text aria-hidden variant="title" color="primary" align="center">
            {formatPercent(progress)}
          </Text>
          <JobProgressBar label={title} progress={progress} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, gap: spacing.md },
});
