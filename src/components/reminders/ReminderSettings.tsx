import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { setReminderKindEnabled } from '../../features/reminders/domain/reminder';
import { REMINDER_KINDS, updateSettings } from '../../features/settings/domain/settings';
import { spacing } from '../../theme/metrics';
import { Tile } from '../display/Tile';
import { TimeField } from '../inputs/DateTimeFields';
import { SwitchRow } from '../inputs/SwitchRow';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { REMINDER_KIND_LABELS } from './reminderKindLabels';
import { ReminderStatusBanner } from './ReminderStatusBanner';
import { UpcomingRemindersRow } from './UpcomingRemindersRow';

export function ReminderSettings(): ReactNode {
  const { reminderKinds, reminderTime } = usePlayerData((data) => data.settings);
  const updateData = useUpdatePlayerData();

  return (
    <Section title="Reminders">
      <ReminderStatusBanner />
      <ListCard>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            leading={<Tile icon={REMINDER_KIND_LABELS[kind].icon} />}
            title={REMINDER_KIND_LABELS[kind].title}
            subtitle={REMINDER_KIND_LABELS[kind].description}
            value={reminderKinds.includes(kind)}
            onChange={(isEnabled) =>
              void updateData((data) => setReminderKindEnabled(data, kind, isEnabled))
            }
          />
        ))}
        <View style={styles.timeField}>
          <TimeField
            label="Nightly reminder time"
            value={reminderTime}
            onChange={(time) =>
              void updateData((data) => updateSettings(data, { reminderTime: time }))
            }
          />
        </View>
        <UpcomingRemindersRow />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ timeField: { padding: spacing.card } });
