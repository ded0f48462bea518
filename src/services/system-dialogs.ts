import { ActionSheetIOS, Alert } from 'react-native';
import { DEFAULT_CANCEL_LABEL, type Dialogs } from './dialogs';

export const systemDialogs: Dialogs = {
  showAlert({ title, message }) {
    return new Promise((resolve) => {
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }]);
    });
  },

  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(title, message, [
        {
          text: cancelLabel ?? DEFAULT_CANCEL_LABEL,
          style: 'cancel',
          onPress: () => resolve(false),
        },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ]);
    });
  },

  showActionSheet({ title, message, options, cancelLabel }) {
    return new Promise((resolve) => {
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          message,
          options: [
            ...options.map((option) => option.label),
            cancelLabel ?? DEFAULT_CANCEL_LABEL,
          ],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap((option, index) =>
            option.isDestructive ? [index] : [],
          ),
        },
        (buttonIndex) => resolve(options[buttonIndex]?.value ?? null),
      );
    });
  },
};
