import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { JobProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { useSyncEngine, useSyncStatus } from '../../stores/sync-store';
import { isSyncQuestion } from '../../sync/sync-status';
import { spacing } from '../../theme';
import { SyncQuestionActions } from './sync-question-actions';
import { useSyncSummary } from './use-sync-summary';

const BADGE_SIZE = 72;

function SyncActions(): ReactElement {
  const engine = useSyncEngine();
  const { problem, progress } = useSyncStatus();
  if (isSyncQuestion(problem))
    return <SyncQuestionActions question={problem} />;
  return (
    <Button
      label={progress ? 'Syncing' : 'Sync now'}
      variant="secondary"
      icon={RefreshCw}
      isBusy={progress !== null}
      onPress={() => void engine.sync()}
    />
  );
}

export function SyncStatusCard(): ReactElement {
  const { isEnabled } = useSyncStatus();
  const { title, message, icon, color, ratio } = useSyncSummary();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Badge icon={icon} color={color} size={BADGE_SIZE} />
        <Text
          role="heading"
          variant="section"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {ratio !== undefined && (
        <JobProgressBar label="Uploaded" progress={ratio} />
      )}
      {isEnabled && (
        <View style={styles.actions}>
          <SyncActions />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  title: { marginTop: spacing.md },
  actions: { gap: spacing.sm },
});
