import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type {
  ImportPreview,
  PreviewOptions,
} from '../../queries/import-preview';
import { accentColors } from '../../theme';
import { ColumnFields } from './column-fields';
import { FirstRows } from './first-rows';
import { FormatFields } from './format-fields';
import { countPlannedRecords } from './import-labels';
import { NoticeCard } from './notice-card';
import { PlanNotes } from './plan-notes';
import { PlanSummary } from './plan-summary';
import { RowsFailureCard } from './rows-failure-card';

type PreviewDetailsProps = {
  preview: ImportPreview;
  onChangeOptions: (changes: Partial<PreviewOptions>) => void;
};

/** What the import would add, or why it cannot, above the options that change that. */
export function PreviewDetails({
  preview,
  onChangeOptions,
}: PreviewDetailsProps): ReactElement {
  const { table, options, result } = preview;
  const plan = result.ok ? result.plan : undefined;
  const hasRecords = plan !== undefined && countPlannedRecords(plan) > 0;

  return (
    <>
      {hasRecords && <PlanSummary label="Ready to import" plan={plan} />}
      {result.ok && !hasRecords && (
        <NoticeCard
          icon={CircleCheck}
          color={accentColors.green}
          title="Nothing new to import"
          message="You already have everything that can be imported from this file."
        />
      )}
      {!result.ok && (
        <RowsFailureCard failure={result} onAnswer={onChangeOptions} />
      )}
      <PlanNotes
        plan={plan}
        skippedRows={'skippedRows' in result ? result.skippedRows : undefined}
      />
      {hasRecords && <FirstRows plan={plan} />}
      <ColumnFields
        table={table}
        mapping={options.mapping}
        onChange={onChangeOptions}
      />
      <FormatFields preview={preview} onChange={onChangeOptions} />
    </>
  );
}
