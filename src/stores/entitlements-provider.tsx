import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  createEntitlementsStore,
  EntitlementsStoreContext,
} from './entitlements-store';
import { useServices } from './services-context';

/** Outlives the screen, so that a pending purchase completes after the user has left it. */
export function EntitlementsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { entitlements, settingsStorage } = useServices();
  const [store] = useState(() =>
    entitlements
      ? createEntitlementsStore(entitlements, settingsStorage)
      : null,
  );

  useEffect(() => store?.getState().watchStatus(), [store]);

  return (
    <EntitlementsStoreContext value={store}>
      {children}
    </EntitlementsStoreContext>
  );
}
