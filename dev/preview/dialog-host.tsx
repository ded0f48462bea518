import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTheme } from '../../src/components/use-theme';
import type { DialogButton } from '../dialogs.fake';
import type { DialogQueue, OpenDialog } from './dialog-queue';
import { useSystemColors } from './system-colors';

/** iOS stacks an alert's two buttons when a label is longer than this. */
const MAX_INLINE_LABEL_LENGTH = 14;

type DialogProps = { dialog: OpenDialog };

function DialogButtonView({
  dialog,
  button,
}: DialogProps & { button: DialogButton }): ReactElement {
  const colors = useSystemColors();
  const isAlert = dialog.kind === 'alert';
  return (
    <Pressable
      role="button"
      onPress={() => dialog.close(dialog.buttons.indexOf(button))}
      style={({ pressed }) => [
        styles.button,
        {
          minHeight: isAlert ? 44 : 56,
          backgroundColor: pressed ? colors.pressed : colors.material,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{
          textAlign: 'center',
          fontSize: isAlert ? 17 : 19,
          fontWeight: button.style === 'cancel' ? '600' : '400',
          color:
            button.style === 'destructive' ? colors.destructive : colors.tint,
        }}
      >
        {button.label}
      </Text>
    </Pressable>
  );
}

function DialogHeader({ dialog }: DialogProps): ReactElement | null {
  const colors = useSystemColors();
  const { kind, title, message } = dialog;
  if (!title && !message) return null;
  const color = kind === 'alert' ? colors.label : colors.secondaryLabel;
  const fontSize = kind === 'alert' ? 17 : 13;
  return (
    <View style={[styles.header, { backgroundColor: colors.material }]}>
      {!!title && (
        <Text
          allowFontScaling={false}
          style={[styles.title, { color, fontSize }]}
        >
          {title}
        </Text>
      )}
      {!!message && (
        <Text allowFontScaling={false} style={[styles.message, { color }]}>
          {message}
        </Text>
      )}
    </View>
  );
}

function AlertView({ dialog }: DialogProps): ReactElement {
  const colors = useSystemColors();
  const isInline =
    dialog.buttons.length === 2 &&
    dialog.buttons.every(
      ({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH,
    );
  return (
    <View
      style={[
        styles.group,
        styles.alert,
        { backgroundColor: colors.separator },
      ]}
    >
      <DialogHeader dialog={dialog} />
      <View
        style={[
          styles.buttons,
          { flexDirection: isInline ? 'row' : 'column-reverse' },
        ]}
      >
        {dialog.buttons.map((button) => (
          <DialogButtonView
            key={button.label}
            dialog={dialog}
            button={button}
          />
        ))}
      </View>
    </View>
  );
}

function ActionSheetView({ dialog }: DialogProps): ReactElement {
  const colors = useSystemColors();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, 8);
  const buttons = dialog.buttons.map((button) => (
    <DialogButtonView key={button.label} dialog={dialog} button={button} />
  ));
  return (
    <View style={[styles.actionSheet, { marginBottom }]}>
      <View style={[styles.group, { backgroundColor: colors.separator }]}>
        <DialogHeader dialog={dialog} />
        {buttons.slice(0, -1)}
      </View>
      <View style={styles.group}>{buttons.at(-1)}</View>
    </View>
  );
}

/** Draws alerts and action sheets as iOS does. */
export function DialogHost({
  queue,
}: {
  queue: DialogQueue;
}): ReactElement | null {
  const { colors } = useTheme();
  const dialog = useStore(queue, (state) => state.dialogs[0]);
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title ?? 'Options'}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        {dialog.kind === 'alert' ? (
          <AlertView dialog={dialog} />
        ) : (
          <ActionSheetView dialog={dialog} />
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', paddingHorizontal: 8 },
  group: { gap: 1, borderRadius: 14, overflow: 'hidden' },
  alert: { width: 270, marginVertical: 'auto' },
  actionSheet: { width: '100%', maxWidth: 420, marginTop: 'auto', gap: 8 },
  header: { gap: 4, padding: 16 },
  title: { textAlign: 'center', fontWeight: '600' },
  message: { textAlign: 'center', fontSize: 13, lineHeight: 17 },
  buttons: { gap: 1 },
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    outlineWidth: 0,
  },
});
