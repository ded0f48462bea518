import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './text';

type ScreenIntroProps = {
  /** A small line above the title. */
  caption?: string;
  title: string;
  message?: string;
};

/** A heading with its explanation, at the top of a screen's content. */
export function ScreenIntro({
  caption,
  title,
  message,
}: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.container}>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.xs },
});
