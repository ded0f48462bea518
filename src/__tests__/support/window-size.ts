import { Dimensions } from 'react-native';

/** Jest's default window has a `fontScale` of 2, at which screens use their large-text layout. */
export function setPhoneWindow() {
  const window = { width: 393, height: 852, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}
