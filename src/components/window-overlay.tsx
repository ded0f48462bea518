import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { FullWindowOverlay } from 'react-native-screens';

export type WindowOverlayProps = {
  /** Hides everything under the overlay from VoiceOver. */
  isModal?: boolean;
  children: ReactNode;
};

function NativeWindowOverlay({
  isModal = false,
  children,
}: WindowOverlayProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}

/** `FullWindowOverlay` exists only on iOS, so an entry point can provide another container. */
export const OverlayContainerContext = createContext<{
  Container: ComponentType<WindowOverlayProps>;
}>({ Container: NativeWindowOverlay });

/** Fills the window, above native modals and sheets. Touches pass through where it has no child. */
export function WindowOverlay(props: WindowOverlayProps): ReactElement {
  const { Container } = useContext(OverlayContainerContext);
  return <Container {...props} />;
}
