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
import { EncodingQuestionCard } from './encoding-question-card';
import {
  countPlannedRecords,
  describePlannedRecords,
  SOURCE_LABELS,
} from './import-labels';
import { PreviewDetails } from './preview-details';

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
        <PreviewDetails preview={preview} onChangeOptions={onChangeOptions} />
      )}
    </FormScreen>
  );
}
