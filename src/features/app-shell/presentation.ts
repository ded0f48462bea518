import type { NativeStackNavigationOptions } from 'expo-router';
import {
  type ComponentType,
  createContext,
  Fragment,
  type ReactNode,
} from 'react';
import { sheetScreenOptions } from '../../components/header-options';

type Container = ComponentType<{ children: ReactNode }>;

/** The parts of the shell that iOS draws itself. An entry point for another host passes its own. */
export type Presentation = {
  /** Wraps the root navigator and its overlays. */
  WindowContainer: Container;
  /** Wraps the content of each sheet. */
  SheetContainer: Container;
  sheetOptions: NativeStackNavigationOptions;
};

export const nativePresentation: Presentation = {
  WindowContainer: Fragment,
  SheetContainer: Fragment,
  sheetOptions: sheetScreenOptions,
};

export const PresentationContext = createContext(nativePresentation);
