import { useEffect, useLayoutEffect, useState } from 'react';
import { useServices } from '../../stores/services-context';
import { useSettings, useUpdateSettings } from '../../stores/settings-store';

type EntryPrivacy = {
  isPrivate: boolean;
  isRevealed: boolean;
  setIsPrivate(isPrivate: boolean): void;
  setIsRevealed(isRevealed: boolean): void;
};

/** The screen's own privacy switch. It starts from the settings and never changes Privacy mode. */
export function useEntryPrivacy(isOpenedExternally: boolean): EntryPrivacy {
  const { appState } = useServices();
  const updateSettings = useUpdateSettings();
  const isInitiallyPrivate = useSettings(
    (settings) => settings.quickEntryPrivate || settings.isAmountMasked,
  );
  const [isPrivate, setIsPrivate] = useState(isInitiallyPrivate);
  const [isRevealed, setIsRevealed] = useState(false);

  // The screen underneath shows during the transition and after Save.
  useLayoutEffect(() => {
    if (isOpenedExternally && isPrivate)
      void updateSettings({ isAmountMasked: true });
  }, [isOpenedExternally, isPrivate, updateSettings]);

  useEffect(() => appState.subscribe(() => setIsRevealed(false)), [appState]);

  return { isPrivate, isRevealed, setIsPrivate, setIsRevealed };
}
