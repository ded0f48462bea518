import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { EntryRow } from '../../components/entry-row';
import { FormScreen } from '../../components/form-screen';
import { JobProgressBar } from '../../components/progress-bar';
import { useFormatter } from '../../components/use-formatter';
import type { ImportContent } from '../../db/import';
import { detectSource } from '../../lib/csv-import';
import type {
  ImportPreview,
  PreviewOptions,
} from '../../queries/import-preview';
import { accentColors } from '../../theme';
import { ColumnFields } from './column-fields';
import { EncodingQuestionCard } from './encoding-question-card';
import { FirstRows } from './first-rows';
import { FormatFields } from './format-fields';
import {
  countPlannedRecords,
  describePlannedRecords,
  SOURCE_LABELS,
} from './import-labels';
import { NoticeCard } from './notice-card';
import { PlanNotes } from './plan-notes';
import { PlanSummary } from './plan-summary';
import { RowsFailureCard } from './rows-failure-card';

type ImportPreviewFormProps = {
  title: string;
  preview: ImportPreview;
  /** Not null while a change of options is being applied. */
  progress: number | null;
  onChangeOptions: (changes: Partial<PreviewOptions>) => void;
  onPickFile: () => void;
  onImport: (content: ImportContent) => void;
};

export function ImportPreviewForm({
  title,
  preview,
  progress,
  onChangeOptions,
  onPickFile,
  onImport,
}: ImportPreviewFormProps): ReactElement {
  const formatter = useFormatter();
  const { fileName, table, options, result } = preview;
  const encodingGuess = options.encoding ? null : table.legacyEncoding;
  const importable =
    !encodingGuess && result.ok && countPlannedRecords(result.plan) > 0
      ? result
      : null;

  const footer = (
    <>
      {progress !== null && (
        <JobProgressBar label="Updating the preview" progress={progress} />
      )}
      <Button
        label={
          importable
            ? `Import ${describePlannedRecords(importable.plan, formatter)}`
            : 'Import'
        }
        isBusy={progress !== null}
        isDisabled={!importable}
        onPress={() => importable && onImport(importable)}
      />
    </>
  );

  return (
    <FormScreen title={title} footer={footer}>
      <EntryRow
        variant="plain"
        leading={<Badge icon={FileSpreadsheet} color={accentColors.green} />}
        title={fileName}
        subtitle={`${SOURCE_LABELS[detectSource(table)]} · ${formatter.formatCount(table.rows.length, 'row')}`}
        trailing={
          <Button
            variant="text"
            label="Change"
            accessibilityLabel="Change file"
            onPress={onPickFile}
          />
        }
      />
      {encodingGuess ? (
        <EncodingQuestionCard
          guess={encodingGuess}
          onAnswer={(encoding) => onChangeOptions({ encoding })}
        />
      ) : (
        <>
          {importable && (
            <PlanSummary label="Ready to import" plan={importable.plan} />
          )}
          {result.ok && !importable && (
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
            plan={result.ok ? result.plan : undefined}
            skippedRows={
              'skippedRows' in result ? result.skippedRows : undefined
            }
          />
          {importable && <FirstRows plan={importable.plan} />}
          <ColumnFields
            table={table}
            mapping={options.mapping}
            onChange={onChangeOptions}
          />
          <FormatFields preview={preview} onChange={onChangeOptions} />
        </>
      )}
    </FormScreen>
  );
}
