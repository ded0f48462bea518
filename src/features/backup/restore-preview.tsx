import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { ScreenIntro } from '../../components/screen-intro';
import { useFormatDateTime } from '../../components/use-format-date-time';
import type { Backup } from '../../lib/backup-format';
import { useRecordCountsQuery } from '../../queries/backups';
import { useServices } from '../../stores/services-context';
import { useSettings } from '../../stores/settings-store';
import { RecordCountRows } from './record-count-rows';

type RestorePreviewProps = { backup: Backup; onConfirm: () => void };

export function RestorePreview({
  backup,
  onConfirm,
}: RestorePreviewProps): ReactElement {
  const { dialogs } = useServices();
  const formatDateTime = useFormatDateTime();
  const currentCounts = useRecordCountsQuery().data;
  const isSyncEnabled = useSettings((settings) => settings.syncEnabled);
  const consequence = isSyncEnabled
    ? 'iCloud sync is on, so this replaces your data on every device. Anything that isn’t in the backup is deleted.'
    : 'This replaces your data on this device. Anything that isn’t in the backup is deleted.';

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Replace your data?',
      message: consequence,
      confirmLabel: 'Restore',
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <FormScreen
      title="Restore"
      footer={<Button label="Restore this backup" onPress={confirmRestore} />}
    >
      <ScreenIntro
        caption="Backed up"
        title={formatDateTime(new Date(backup.createdAt))}
        message={consequence}
      />
      <ListGroup
        title="In this backup"
        footer="Dueline backs up your current data first, so you can go back to it from Automatic backups."
      >
        <RecordCountRows counts={backup.counts} currentCounts={currentCounts} />
      </ListGroup>
    </FormScreen>
  );
}
