import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { useFormatter } from '../../components/use-formatter';
import { IMPORT_LIMITS } from '../../lib/csv-import';
import { accentColors } from '../../theme';
import { MAX_MEGABYTES } from './import-labels';

type ImportIntroProps = { title: string; onPickFile: () => void };

export function ImportIntro({
  title,
  onPickFile,
}: ImportIntroProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <FormScreen
      title={title}
      footer={<Button label="Choose a file" onPress={onPickFile} />}
    >
      <EmptyState
        icon={FileUp}
        title="Bring your history"
        message="Choose a CSV file and check it before anything is added. It’s read on this device."
      />
      <ListGroup
        title="Works with"
        footer={`Up to ${MAX_MEGABYTES} MB and ${formatNumber(IMPORT_LIMITS.rowCount)} rows. Importing a file twice adds nothing.`}
      >
        <ListRow
          leading={<Badge icon={Landmark} color={accentColors.blue} />}
          label="Your bank or card"
          subtitle="Download a statement as CSV"
        />
        <ListRow
          leading={<Badge icon={FileSpreadsheet} color={accentColors.green} />}
          label="A spreadsheet"
          subtitle="It needs a date and an amount in each row"
        />
        <ListRow
          leading={<Badge icon={Smartphone} color={accentColors.violet} />}
          label="Another app"
          subtitle="Actual, Cashew, Dime, Ivy, Wallos or Dueline"
        />
      </ListGroup>
    </FormScreen>
  );
}
