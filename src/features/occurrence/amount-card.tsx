import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';

type AmountCardProps = {
  title: string;
  caption?: string;
  /** An `AmountInput`, or an `Amount` with `variant="hero"`. */
  children: ReactNode;
};

export function AmountCard({
  title,
  caption,
  children,
}: AmountCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary" align="center">
        {title}
      </Text>
      {children}
      {caption ? (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
