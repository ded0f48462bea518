import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { JobProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { spacing } from '../../theme';

type ImportProgressProps = {
  label: string;
  message: string;
  progress: number;
  onCancel?: () => void;
};

export function ImportProgress({
  label,
  message,
  progress,
  onCancel,
}: ImportProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align="center">
          {label}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <JobProgressBar label={label} progress={progress} />
      <Text aria-hidden variant="caption" color="textSecondary" align="center">
        {Math.floor(progress * 100)}%
      </Text>
      {onCancel && <Button variant="text" label="Cancel" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, marginBottom: spacing.md },
});
