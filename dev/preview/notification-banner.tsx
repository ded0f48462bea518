import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalNotification } from '../../src/services/notifications';
import { shadows } from '../../src/theme';
import type { FakeNotifications } from '../notifications.fake';
import { useSystemColors } from './system-colors';

const POLL_INTERVAL_MILLISECONDS = 500;

/** Shows the oldest delivered notification until it is opened, acted on or cleared. */
export function NotificationBanner({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement | null {
  const colors = useSystemColors();
  const top = Math.max(useSafeAreaInsets().top, 8);
  const [notification, setNotification] = useState<LocalNotification>();

  useEffect(() => {
    const timer = setInterval(
      () => setNotification(notifications.getDelivered()[0]),
      POLL_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, [notifications]);

  if (!notification) return null;

  const actions = [
    { label: 'Open', run: () => notifications.sendResponse(notification) },
    ...(notification.hasMarkPaidAction
      ? [
          {
            label: 'Mark paid',
            run: () => notifications.sendResponse(notification, 'markPaid'),
          },
        ]
      : []),
    {
      label: 'Clear',
      run: () => notifications.clearDelivered([notification.id]),
    },
  ];

  return (
    <View
      role="status"
      aria-label="Notification"
      style={[styles.banner, { top, backgroundColor: colors.material }]}
    >
      <View style={styles.texts}>
        <Text style={[styles.title, { color: colors.label }]}>
          {notification.title}
        </Text>
        <Text style={[styles.text, { color: colors.label }]}>
          {notification.body}
        </Text>
      </View>
      <View style={[styles.actions, { borderColor: colors.separator }]}>
        {actions.map(({ label, run }) => (
          <Pressable
            key={label}
            role="button"
            style={styles.action}
            onPress={() => {
              void run();
              setNotification(undefined);
            }}
          >
            <Text style={[styles.text, { color: colors.tint }]}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '96%',
    maxWidth: 420,
    borderRadius: 22,
    boxShadow: shadows.floating,
  },
  texts: { gap: 2, padding: 14 },
  title: { fontSize: 15, fontWeight: '600' },
  text: { fontSize: 15 },
  actions: { flexDirection: 'row', borderTopWidth: 1 },
  action: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
