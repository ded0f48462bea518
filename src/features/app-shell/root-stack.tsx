import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { type ReactElement, useContext } from 'react';
import {
  modalScreenOptions,
  useStackScreenOptions,
} from '../../components/header-options';
import { RouteLockGate } from '../app-lock/route-lock-gate';
import { PresentationContext } from './presentation';
import { getRouteKind, type RouteKind } from './route-kind';

export function RootStack(): ReactElement {
  const { SheetContainer, sheetOptions } = useContext(PresentationContext);
  const commonOptions = useStackScreenOptions();
  const optionsByKind: Record<RouteKind, NativeStackNavigationOptions> = {
    tabs: { headerShown: false },
    modal: modalScreenOptions,
    sheet: sheetOptions,
    // With no `presentation`, a screen that is pushed from a modal appears above that modal.
    pushed: {},
  };

  return (
    <Stack
      screenOptions={({ route }) => ({
        ...commonOptions,
        ...optionsByKind[getRouteKind(route.name)],
      })}
      screenLayout={({ route, children }) => {
        const kind = getRouteKind(route.name);
        if (kind === 'tabs') return children;
        const screen = <RouteLockGate>{children}</RouteLockGate>;
        return kind === 'sheet' ? (
          <SheetContainer>{screen}</SheetContainer>
        ) : (
          screen
        );
      }}
    />
  );
}
