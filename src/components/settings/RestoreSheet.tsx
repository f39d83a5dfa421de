import { useMemo, useState, type ReactNode } from 'react';

import { formatCount, formatInteger } from '../../core/format/formatNumber';
import { mergeBackup, type MergePreference } from '../../features/backup/domain/mergeBackup';
import type { CollectionName } from '../../features/backup/domain/recordKeys';
import {
  buildRestorePreview,
  hasChanges,
  type CollectionChange,
  type RestorePreview,
} from '../../features/backup/domain/restorePreview';
import type { SettingName } from '../../features/backup/domain/settingsDifference';
import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import type { PlayerData } from '../../features/player/domain/playerData';
import type { IconName } from '../display/Icon';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Banner } from '../feedback/Banner';
import { Sheet } from '../feedback/Sheet';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { Field } from '../inputs/Field';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const COLLECTION_LABELS: Record<CollectionName, { title: string; icon: IconName }> = {
  cruises: { title: 'Cruises', icon: 'boat' },
  nightLogs: { title: 'Logged nights', icon: 'moon' },
  certificates: { title: 'Certificates', icon: 'ticket' },
  savedSailings: { title: 'Saved sailings', icon: 'heart' },
  checklist: { title: 'Checklist items', icon: 'checkbox' },
  statusAdjustments: { title: 'Status adjustments', icon: 'ribbon' },
};

const SETTING_LABELS: Record<SettingName, string> = {
  analyticsOn: 'analytics (off)',
  reminderTime: 'reminder time',
  reminderKinds: 'which reminders are on',
  reservationsPhone: 'reservations number',
  theme: 'appearance',
  isSharedPhone: 'two players',
};

const PREFERENCE_LABEL = 'Some details differ. Which should we keep?';
const PREFERENCE_OPTIONS: { value: MergePreference; label: string }[] = [
  { value: 'phone', label: 'This phone’s' },
  { value: 'backup', label: 'The backup’s' },
];

function formatChange({ addedCount, changedCount }: CollectionChange): string {
  return [
    addedCount > 0 && `Adds ${formatInteger(addedCount)}`,
    changedCount > 0 && `Changes ${formatInteger(changedCount)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function ChangeList({ collections, changedSettings }: RestorePreview): ReactNode {
  return (
    <ListCard>
      {collections.map((change) => (
        <ListRow
          key={change.name}
          title={COLLECTION_LABELS[change.name].title}
          subtitle={formatChange(change)}
          leading={<Tile icon={COLLECTION_LABELS[change.name].icon} />}
        />
      ))}
      {changedSettings.length > 0 && (
        <ListRow
          title="Settings"
          subtitle={`Changes ${changedSettings.map((name) => SETTING_LABELS[name]).join(', ')}`}
          leading={<Tile icon="settings" />}
        />
      )}
    </ListCard>
  );
}

export function RestoreSheet({
  backup,
  onClose,
}: {
  backup: PlayerData;
  onClose: () => void;
}): ReactNode {
  const phoneData = usePlayerData((data) => data);
  const updateData = useUpdatePlayerData();
  const [preference, setPreference] = useState<MergePreference>('phone');
  const preview = useMemo(
    () => buildRestorePreview(phoneData, backup, preference),
    [phoneData, backup, preference],
  );
  const isRestorable = hasChanges(preview) && !preview.isTooLarge;

  const restoreBackup = async (): Promise<void> => {
    onClose();
    if (await updateData((data) => mergeBackup(data, backup, preference))) {
      showToast({ message: 'Backup restored' });
    }
  };

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        isRestorable ? (
          <Button label="Restore" onPress={restoreBackup} />
        ) : (
          <Button label="Done" variant="secondary" onPress={onClose} />
        )
      }
    >
      {preview.isTooLarge && (
        <Banner
          tone="error"
          icon="alert-circle"
          title="This is more than Tierline can hold"
          message="Delete some old cruises or saved sailings, on this phone or before you export, and try again."
        />
      )}
      {preview.hasConflicts && (
        <Field label={PREFERENCE_LABEL}>
          <SegmentedControl
            label={PREFERENCE_LABEL}
            options={PREFERENCE_OPTIONS}
            value={preference}
            onChange={setPreference}
          />
        </Field>
      )}
      {hasChanges(preview) ? (
        <ChangeList {...preview} />
      ) : (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title="Nothing to add"
          message="This backup has nothing new for this phone."
        />
      )}
      {preview.skippedLogCount > 0 && (
        <Note
          color="warning"
          icon="warning-outline"
          text={`Leaves out ${formatCount(preview.skippedLogCount, 'logged night')} outside the dates of your cruises.`}
        />
      )}
      {isRestorable && <Note text="Anything that’s only on this phone stays as it is." />}
    </Sheet>
  );
}
