import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  OverlayContainerContext,
  type WindowOverlayProps,
} from '../../src/components/window-overlay';
import type { Presentation } from '../../src/features/app-shell/presentation';
import type { FakeNotifications } from '../notifications.fake';
import { DialogHost } from './dialog-host';
import type { DialogQueue } from './dialog-queue';
import { SCALE_VARIABLE } from './dynamic-type';
import { NotificationBanner } from './notification-banner';
import { PreviewSheet, previewSheetOptions } from './preview-sheet';

function PreviewOverlay({ children }: WindowOverlayProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
  );
}

// As on iOS, a multiline input is as high as its text, and a selection is translucent.
const TEXT_INPUT_CSS = `
  textarea { field-sizing: content; }
  ::selection { background: color-mix(in srgb, currentColor 20%, transparent); }
`;

// As on iOS, the navigation bar truncates its title between the buttons, and does not scale it.
const HEADER_TITLE_CSS = `
  h1[aria-level="1"] { max-width: calc(100vw - 132px); ${SCALE_VARIABLE}: 1; }
`;

// As on iOS, a covered screen keeps its layout. Without one, its list would measure rows as 0 high and lose its position.
const COVERED_SCREEN_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

const overlayContainer = { Container: PreviewOverlay };

type PreviewPresentationOptions = {
  /** `top,bottom` in points. */
  insets: string;
  dialogQueue: DialogQueue;
  notifications: FakeNotifications;
  /** Runs when the app has started, before any screen reads the database. */
  onStarted: () => void;
};

export function createPreviewPresentation({
  insets,
  dialogQueue,
  notifications,
  onStarted,
}: PreviewPresentationOptions): Presentation {
  const [top = 0, bottom = 0] = insets.split(',').map(Number);
  const safeAreaInsets = { top, bottom, left: 0, right: 0 };

  function PreviewWindow({ children }: { children: ReactNode }): ReactElement {
    useLayoutEffect(() => onStarted(), []);
    return (
      <SafeAreaInsetsContext value={safeAreaInsets}>
        <OverlayContainerContext value={overlayContainer}>
          {children}
        </OverlayContainerContext>
        <style>{TEXT_INPUT_CSS + HEADER_TITLE_CSS + COVERED_SCREEN_CSS}</style>
        <NotificationBanner notifications={notifications} />
        <DialogHost queue={dialogQueue} />
      </SafeAreaInsetsContext>
    );
  }

  return {
    WindowContainer: PreviewWindow,
    SheetContainer: PreviewSheet,
    sheetOptions: previewSheetOptions,
  };
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
