import { useEffect, useState } from 'react';
import {
  acceptScheduleSuggestion,
  deriveSuggestedScheduleId,
  readScheduleSuggestions,
  type SuggestionSearch,
} from '../db/recurring-suggestions';
import type { ScheduleSuggestion } from '../lib/recurring-detection';
import { useDatabase } from '../stores/database-context';
import { useToday } from '../stores/device-store';
import { useSettings } from '../stores/settings-store';
import { useDatabaseQuery } from './use-database-query';
import { useWrite } from './use-write';

type SearchState = { data: SuggestionSearch | undefined; isError: boolean };

const LOADING: SearchState = { data: undefined, isError: false };

/** The search reads the whole history, so it does not repeat after each commit. That also keeps accepted suggestions listed. */
export function useScheduleSuggestions(): SearchState & { refetch(): void } {
  const database = useDatabase();
  const today = useToday();
  const [state, setState] = useState(LOADING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    readScheduleSuggestions(database, today, signal).then(
      (data) => !signal.aborted && setState({ data, isError: false }),
      () => !signal.aborted && setState({ data: undefined, isError: true }),
    );
    return () => controller.abort();
  }, [database, today, retryCount]);

  function refetch(): void {
    setState(LOADING);
    setRetryCount(retryCount + 1);
  }

  return { ...state, refetch };
}

export type SuggestionAcceptance = {
  /** Null until the suggestion is accepted, and again after an undo. */
  scheduleId: string | null;
  acceptSuggestion(): void;
};

export function useSuggestionAcceptance(
  suggestion: ScheduleSuggestion,
): SuggestionAcceptance {
  const { write } = useWrite();
  const reminderDaysBefore = useSettings(
    (settings) => settings.reminderDefaultDays,
  );
  const { data: scheduleIds } = useDatabaseQuery(
    ['scheduleIds'],
    async (database) => {
      const ledgers = await database.read((session) => session.listLedgers());
      return new Set(ledgers.map(({ schedule }) => schedule.id));
    },
  );
  const scheduleId = deriveSuggestedScheduleId(suggestion);

  return {
    scheduleId: scheduleIds?.has(scheduleId) ? scheduleId : null,
    acceptSuggestion: () =>
      void write(
        (database) =>
          acceptScheduleSuggestion(database, suggestion, reminderDaysBefore),
        {
          successMessage: `${suggestion.fields.name} added`,
        },
      ),
  };
}
