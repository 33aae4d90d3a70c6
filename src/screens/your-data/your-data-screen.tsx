import { Stack } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/flex';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { QueryContent } from '../../components/query-content';
import { ScrollContent } from '../../components/scroll-content';
import { Text } from '../../components/text';
import { SPOT_FILE } from '../../formats/file-kinds';
import { parseSpotFile } from '../../formats/spot-file';
import { useBackupStatus } from '../../queries/files';
import { useColors } from '../../theme/use-colors';
import { BackupPreview } from './backup-preview';
import { BackupStatusRow } from './backup-status-row';
import { CsvPreview } from './csv-preview';
import { SpotPreview } from './spot-preview';
import { TaskStatus } from './task-status';
import { useBackUp } from './use-back-up';
import { useBackupPreview } from './use-backup-preview';
import { useCsvPreview } from './use-csv-preview';
import { useExportCsv } from './use-export-csv';
import { useFilePreview } from './use-file-preview';
import { useFileTask } from './use-file-task';

/** The preview of a picked file replaces the actions until it closes. */
function YourData(): ReactNode {
  const colors = useColors();
  const backupStatus = useBackupStatus();
  const task = useFileTask();
  const backUp = useBackUp(task);
  const exportCsv = useExportCsv(task);
  const backup = useBackupPreview(task);
  const csv = useCsvPreview(task);
  const spot = useFilePreview(task, SPOT_FILE, parseSpotFile);

  if (backup.previewProps) return <BackupPreview {...backup.previewProps} />;
  if (csv.previewProps) return <CsvPreview {...csv.previewProps} />;
  if (spot.previewProps) return <SpotPreview {...spot.previewProps} />;
  return (
    <>
      <ScrollContent>
        <Card gap="lg">
          <QueryContent query={backupStatus}>
            {(status) => <BackupStatusRow {...status} />}
          </QueryContent>
          <Text color="secondaryText">
            A backup is your whole logbook in one file. Save it off this phone, and restore it on
            your next one.
          </Text>
          <Row gap="sm" wrap>
            <Button label="Back up" grow onPress={backUp} />
            <Button label="Restore backup" variant="tonal" grow onPress={backup.openFile} />
          </Row>
        </Card>
        <ListSection title="Spreadsheets">
          <ListRow
            title="Export CSV"
            subtitle="One row for each attempt"
            leading={<FileUp size={24} color={colors.accent} />}
            onPress={exportCsv}
          />
          <ListRow
            title="Import CSV"
            subtitle="Needs the columns date, trick and landed. You see a preview first."
            leading={<FileDown size={24} color={colors.accent} />}
            onPress={csv.openFile}
          />
        </ListSection>
        <ListSection title="Spots">
          <ListRow
            title="Import spot"
            subtitle="Add a park that a friend drew. Share yours from the Spot library."
            leading={<MountainSnow size={24} color={colors.accent} />}
            onPress={spot.openFile}
          />
        </ListSection>
      </ScrollContent>
      <TaskStatus task={task} />
    </>
  );
}

export function YourDataScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: 'Your data' }} />
      <YourData />
    </>
  );
}
