import { type ReactElement, useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { updateSchedule } from '../../db/schedules';
import { pickChangedFields } from '../../lib/forms/changed-fields';
import {
  addChangedDetails,
  canChangeTerms,
  createPlanEditSchema,
  type PlanEdit,
  type SavedPlan,
  toPlanInput,
} from '../../lib/forms/plan-edit';
import type { PlanTermsInput } from '../../lib/forms/plan-input';
import type { Ledger } from '../../lib/schedules/ledger';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { AppliesFromField } from '../schedule-fields/applies-from-field';
import {
  type SaveResult,
  useEditorSubmit,
} from '../schedule-fields/use-editor-submit';
import { PlanNameField, PlanOptions } from './detail-fields';
import { IntervalField } from './interval-field';
import { PlanPreview, PreviewHint } from './plan-preview';
import {
  DueDateField,
  PaymentCountField,
  PlanAmountField,
} from './term-fields';
import { usePlanField } from './use-plan-field';
import {
  type PlanOutput,
  usePlanForm,
  usePlanFormContext,
} from './use-plan-form';

function EffectiveDateField({ ledger }: { ledger: Ledger }): ReactElement {
  const today = useToday();
  const { value, onChange, error } = usePlanField('terms.effectiveDate');
  return (
    <AppliesFromField
      ledger={ledger}
      changesDates
      value={value ?? getDefaultEffectiveDate(ledger, today, true)}
      onChange={onChange}
      error={error}
    />
  );
}

export function EditPlanForm(props: SavedPlan): ReactElement {
  // The form is compared with the plan and the date at which it opened, so neither a sync nor midnight reads as an edit.
  const [plan] = useState(props);
  const { ledger, payments } = plan;
  const { schedule } = ledger;
  const context = usePlanFormContext();
  const [openedOn] = useState(context.today);
  const [initialInput] = useState(() => toPlanInput(ledger, context));
  const createSchema = useCallback(
    (input: PlanTermsInput) =>
      createPlanEditSchema(plan, input, context, openedOn),
    [plan, context, openedOn],
  );
  const { form, termsInput, terms, pendingMessage } = usePlanForm(
    initialInput,
    createSchema,
  );
  const { write } = useWrite();
  const { submitForm, isBusy } = useEditorSubmit(form, saveEdit);
  const changedTerms = pickChangedFields(initialInput.terms, termsInput);
  const changesDates = 'date' in changedTerms || 'cadence' in changedTerms;

  function saveEdit(output: PlanOutput<PlanEdit>): Promise<SaveResult> {
    const { today } = context;
    const revision = addChangedDetails(
      output.terms.revision,
      schedule,
      output.details,
      today,
    );
    return write(
      (database) => updateSchedule(database, schedule.id, revision, today),
      { successMessage: `${output.details.name} updated` },
    );
  }

  const termsContent = (
    <>
      <PlanAmountField
        amountMode="total"
        isCurrencyLocked={payments.length > 0}
      />
      <ListGroup
        footer={
          'amountText' in changedTerms || 'paymentCount' in changedTerms
            ? 'Paid and overdue payments stay as they are. The rest is split over those to come.'
            : undefined
        }
      >
        <PlanNameField />
        <PaymentCountField />
        <DueDateField label="Next due date" />
        <IntervalField startDate={termsInput.date} />
        {changesDates && <EffectiveDateField ledger={ledger} />}
      </ListGroup>
      {terms ? (
        <PlanPreview ledger={terms.ledger} payments={payments} />
      ) : (
        <PreviewHint message={pendingMessage} />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Edit plan"
        footer={
          <Button label="Save plan" isBusy={isBusy} onPress={submitForm} />
        }
      >
        {canChangeTerms(ledger) ? (
          termsContent
        ) : (
          <ListGroup footer="The total and the dates can’t change while a plan is paid off or archived.">
            <PlanNameField />
          </ListGroup>
        )}
        <PlanOptions kind={schedule.kind} />
      </FormScreen>
    </FormProvider>
  );
}
