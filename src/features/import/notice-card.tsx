import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import type { IconComponent } from '../../components/icon';
import { Text } from '../../components/text';
import { spacing } from '../../theme';
import type { Explanation } from './import-labels';

type NoticeCardProps = Explanation & {
  icon: IconComponent;
  color: string;
  children?: ReactNode;
};

/** A question or a next step. `children` are its buttons. */
export function NoticeCard({
  icon,
  color,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Badge icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
});
