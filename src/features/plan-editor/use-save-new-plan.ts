import { router, useNavigation } from 'expo-router';
import { closeScreen } from '../../components/close-screen';
import type { Database } from '../../db/database';
import { createSchedule } from '../../db/schedule-creation';
import type { NewPlan } from '../../lib/forms/new-plan';
import { toDetailFields } from '../../lib/forms/plan-input';
import {
  getPastPaymentsRoute,
  getScheduleRoute,
  getTransactionRoute,
  type PlanEditorParameters,
} from '../../lib/routes';
import { sumUnpaidBefore } from '../../lib/schedules/unpaid-totals';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import type { SaveResult } from '../schedule-fields/use-editor-submit';
import type { PlanOutput } from './use-plan-form';

export type PlanOrigin = Pick<
  PlanEditorParameters,
  'draftId' | 'convertedTransactionId'
>;

/** A link must not overwrite a schedule by naming its id. */
async function selectPlanId(
  database: Database,
  draftId: string | undefined,
): Promise<string> {
  if (!draftId) return database.createId();
  const ledger = await database.read((session) => session.findLedger(draftId));
  return ledger ? database.createId() : draftId;
}

export function useSaveNewPlan({
  draftId,
  convertedTransactionId,
}: PlanOrigin): (output: PlanOutput<NewPlan>) => Promise<SaveResult> {
  const today = useToday();
  const navigation = useNavigation();
  const { write } = useWrite();

  function isOverTransactionScreen(transactionId: string): boolean {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const { pathname } = getTransactionRoute(transactionId);
    return `/${previousRoute?.name}` === pathname;
  }

  function showSavedPlan(scheduleId: string, hasPastDates: boolean): void {
    if (convertedTransactionId) {
      // The plan has replaced the transaction, so its screen replaces the transaction's.
      if (isOverTransactionScreen(convertedTransactionId)) router.back();
      router.replace(getScheduleRoute(scheduleId));
      if (hasPastDates) router.push(getPastPaymentsRoute(scheduleId));
    } else if (hasPastDates) {
      router.replace(getPastPaymentsRoute(scheduleId));
    } else {
      closeScreen();
    }
  }

  return async function savePlan({ terms, details }) {
    const { ledger, paidCount, downPayment } = terms;
    const options = { today, paidCount, downPayment, convertedTransactionId };
    const result = await write(
      async (database) => {
        const id = await selectPlanId(database, draftId);
        const fields = toDetailFields(details, today);
        const draft = { ...ledger.schedule, ...fields, id };
        return createSchedule(database, draft, options);
      },
      { successMessage: `${details.name} added` },
    );
    if (!result.ok) return result;

    const hasPastDates = sumUnpaidBefore(ledger, today).count > 0;
    return {
      ok: true,
      navigate: () => showSavedPlan(result.value, hasPastDates),
    };
  };
}
