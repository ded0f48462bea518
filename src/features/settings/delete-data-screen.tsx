import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { QueryContent } from '../../components/query-content';
import { ScreenIntro } from '../../components/screen-intro';
import { useRecordCountsQuery } from '../../queries/backups';
import { useSettings } from '../../stores/settings-store';
import { BackUpRow } from '../backup/back-up-row';
import { RecordCountRows } from '../backup/record-count-rows';
import { useDeleteAllData } from './use-delete-all-data';

export function DeleteDataScreen(): ReactElement {
  const query = useRecordCountsQuery();
  const isSyncEnabled = useSettings((settings) => settings.syncEnabled);
  const { isDeleting, deleteAllData } = useDeleteAllData();

  return (
    <FormScreen
      title="Delete all data"
      footer={
        <Button
          variant="danger"
          icon={Trash2}
          label="Delete all data"
          isBusy={isDeleting}
          onPress={deleteAllData}
        />
      }
    >
      <ScreenIntro
        title="Start over"
        message={
          isSyncEnabled
            ? 'Dueline goes back to how it was when you installed it. You’ll choose whether your data in iCloud is deleted too.'
            : 'Dueline goes back to how it was when you installed it. Files you saved elsewhere, and anything already in iCloud, aren’t touched.'
        }
      />
      <ListGroup>
        <BackUpRow label="Back up first" />
      </ListGroup>
      <QueryContent query={query} rowCount={4}>
        {(counts) => (
          <ListGroup
            title="What will be deleted"
            footer="Your settings, reminders, widget contents and automatic backups go too. The default categories come back."
          >
            <RecordCountRows counts={counts} />
          </ListGroup>
        )}
      </QueryContent>
    </FormScreen>
  );
}
