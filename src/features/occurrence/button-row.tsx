import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import type { LabeledAction } from '../../components/empty-state';
import { spacing } from '../../theme';

/** Secondary buttons side by side. Those that do not fit wrap. */
export function ButtonRow({
  actions,
}: {
  actions: readonly LabeledAction[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="secondary"
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
