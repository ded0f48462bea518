import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { SegmentedControl } from '../../components/segmented-control';
import { createNewPlanSchema } from '../../lib/forms/new-plan';
import {
  createPlanInput,
  getInitialCategoryId,
  type PlanAmountMode,
  type PlanPrefill,
} from '../../lib/forms/plan-input';
import { addDays, addMonths } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { useEditorSubmit } from '../schedule-fields/use-editor-submit';
import { PlanNameField, PlanOptions } from './detail-fields';
import { IntervalField } from './interval-field';
import { AnnualRateField, DownPaymentField } from './loan-fields';
import { PlanPreview, PreviewHint } from './plan-preview';
import { PresetChips } from './preset-chips';
import {
  DueDateField,
  PaidCountField,
  PaymentCountField,
  PlanAmountField,
} from './term-fields';
import { usePlanForm } from './use-plan-form';
import { type PlanOrigin, useSaveNewPlan } from './use-save-new-plan';

const LOAN_MODE_OPTIONS: { value: PlanAmountMode; label: string }[] = [
  { value: 'payment', label: 'From a statement' },
  { value: 'price', label: 'Price and rate' },
];

type NewPlanFormProps = PlanOrigin & { prefill: PlanPrefill };

export function NewPlanForm({
  prefill,
  ...origin
}: NewPlanFormProps): ReactElement {
  const today = useToday();
  const settings = useSettings((value) => value);
  const initialInput = createPlanInput(prefill, settings, today);
  const { form, termsInput, terms, pendingMessage } = usePlanForm(
    initialInput,
    createNewPlanSchema,
  );
  const { submitForm, isBusy } = useEditorSubmit(form, useSaveNewPlan(origin));
  const { amountMode, currency } = termsInput;
  const { kind } = initialInput.details;
  const isLoan = amountMode !== 'total';

  function setAmountMode(mode: PlanAmountMode): void {
    form.setValue('terms.amountMode', mode);
    const isCategoryChosen =
      prefill.categoryId !== undefined ||
      form.getValues('details.categoryId') !==
        getInitialCategoryId(kind, amountMode);
    if (!isCategoryChosen) {
      form.setValue('details.categoryId', getInitialCategoryId(kind, mode));
    }
  }

  // An amount that came from an entry is what the purchase cost, not one payment.
  const initialLoanMode = prefill.amountText ? 'price' : 'payment';
  const loanButton = (
    <Button
      variant="text"
      label={isLoan ? 'Simple' : 'Loan'}
      onPress={() => setAmountMode(isLoan ? 'total' : initialLoanMode)}
    />
  );
  const quickDates = [
    { label: 'Today', date: today },
    { label: 'In 2 weeks', date: addDays(today, 14) },
    { label: 'In a month', date: addMonths(today, 1) },
  ];

  return (
    <FormProvider {...form}>
      <FormScreen
        title={isLoan ? 'Loan' : 'Installment plan'}
        headerRight={loanButton}
        footer={
          <Button label="Save plan" isBusy={isBusy} onPress={submitForm} />
        }
      >
        {isLoan && (
          <SegmentedControl
            label="Enter the loan"
            options={LOAN_MODE_OPTIONS}
            value={amountMode}
            onChange={setAmountMode}
          />
        )}
        <PlanAmountField
          amountMode={amountMode}
          autoFocus={!prefill.amountText}
        />
        <ListGroup>
          <PlanNameField />
          {amountMode === 'price' && (
            <>
              <DownPaymentField currency={currency} />
              <AnnualRateField />
            </>
          )}
          <PaymentCountField />
          {!isLoan && <PresetChips />}
          <PaidCountField paymentCountText={termsInput.paymentCount} />
          <DueDateField
            label={
              amountMode === 'payment' ? 'Next due date' : 'First due date'
            }
            quickDates={quickDates}
          />
          <IntervalField startDate={termsInput.date} />
          {amountMode === 'payment' && <DownPaymentField currency={currency} />}
        </ListGroup>
        {terms ? (
          <PlanPreview
            ledger={terms.ledger}
            interestMinor={terms.interestMinor}
            showsTotal={isLoan}
            showsForecast={kind === 'expense'}
          />
        ) : (
          <PreviewHint message={pendingMessage} />
        )}
        <PlanOptions kind={kind} />
      </FormScreen>
    </FormProvider>
  );
}
