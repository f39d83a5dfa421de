import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useBackupFile } from '../../features/backup/application/useBackupFile';
import { MAX_BACKUP_BYTE_COUNT, type BackupError } from '../../features/backup/domain/backupFile';
import type { PlayerData } from '../../features/player/domain/playerData';
import { useStoredOffers } from '../../features/settings/application/useStoredOffers';
import { formatByteCount, sumByteCounts } from '../../features/settings/domain/storedOffers';
import { Tile } from '../display/Tile';
import { useDialog } from '../feedback/Dialog';
import { showToast } from '../feedback/Toast';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { RestoreSheet } from './RestoreSheet';

const ERROR_TEXTS: Record<BackupError, { title: string; message: string }> = {
  damaged: {
    title: 'We can’t use this file',
    message: 'It isn’t a Tierline backup, or it’s damaged. Export a new one and try again.',
  },
  newerVersion: {
    title: 'Update Tierline first',
    message: 'This backup was made by a newer version of the app.',
  },
  fileTooLarge: {
    title: 'This file is too big',
    message: `A Tierline backup is under ${formatByteCount(MAX_BACKUP_BYTE_COUNT)}, and its name starts with “tierline-backup”.`,
  },
  readFailed: {
    title: 'We couldn’t open this file',
    message: 'If it’s in cloud storage, download it to this phone and try again.',
  },
};

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const storedByteCount = sumByteCounts(useStoredOffers() ?? []);
  const { exportBackup, pickBackup } = useBackupFile();
  const [backup, setBackup] = useState<PlayerData | null>(null);

  const reportExportFailure = (): void =>
    showToast({
      kind: 'error',
      message: 'We couldn’t make the backup. Free up some space and try again.',
    });

  const previewBackup = async (): Promise<void> => {
    const result = await pickBackup();
    setBackup(result?.data ?? null);
    if (result?.error) {
      const { title, message } = ERROR_TEXTS[result.error];
      await showDialog({
        icon: 'alert-circle',
        tone: 'error',
        title,
        message: `${message} Nothing on this phone has changed.`,
        actions: [],
        dismissLabel: 'OK',
      });
    }
  };

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Stored offers"
          subtitle={
            storedByteCount > 0 ? `${formatByteCount(storedByteCount)} on this phone` : 'None yet'
          }
          leading={<Tile icon="cloud-download" />}
          onPress={() => navigation.navigate('StoredOffers')}
        />
        <ListRow
          title="Export a backup"
          subtitle="A file for any iPhone or Android"
          leading={<Tile icon="share" />}
          onPress={() => exportBackup().catch(reportExportFailure)}
        />
        <ListRow
          title="Restore from a backup"
          subtitle="See what changes first"
          leading={<Tile icon="folder-open" />}
          onPress={previewBackup}
        />
      </ListCard>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Section>
  );
}
