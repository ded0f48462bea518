import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { JobStatus } from '../../components/job-status';
import { Screen } from '../../components/screen';
import { useFormatter } from '../../components/use-formatter';
import { useImportPreview } from '../../queries/import-preview';
import { useImportWrite } from '../../queries/import-write';
import { ImportIntro } from './import-intro';
import { explainRefusal } from './import-labels';
import { ImportPreviewForm } from './import-preview-form';
import { ImportResult } from './import-result';

const TITLE = 'Import CSV';

export function ImportScreen(): ReactElement {
  const formatter = useFormatter();
  const { state, progress, pickFile, changeOptions, reset } =
    useImportPreview();
  const importWrite = useImportWrite();

  if (importWrite.savedPlan) {
    return (
      <ImportResult
        title={TITLE}
        plan={importWrite.savedPlan}
        isUndoing={importWrite.isPending}
        onUndo={importWrite.undoImport}
      />
    );
  }
  if (importWrite.isPending) {
    return (
      <Screen title={TITLE}>
        <JobStatus
          title="Importing"
          message="Everything is added together, or not at all."
          progress={importWrite.progress}
        />
      </Screen>
    );
  }

  switch (state.status) {
    case 'idle':
      return <ImportIntro title={TITLE} onPickFile={pickFile} />;
    case 'reading':
      return (
        <Screen title={TITLE}>
          <JobStatus
            title="Reading your file"
            message={state.fileName}
            progress={progress ?? 0}
            onCancel={reset}
          />
        </Screen>
      );
    case 'refused':
      return (
        <Screen title={TITLE}>
          <EmptyState
            icon={FileX}
            tone="danger"
            {...explainRefusal(state.refusal, formatter)}
            action={{ label: 'Choose another file', onPress: pickFile }}
          />
        </Screen>
      );
    case 'ready':
      return (
        <ImportPreviewForm
          key={state.fileName}
          title={TITLE}
          preview={state}
          progress={progress}
          onChangeOptions={(changes) => changeOptions(state, changes)}
          onPickFile={pickFile}
          onImport={importWrite.importContent}
        />
      );
  }
}
