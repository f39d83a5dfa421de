import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCount } from '../../core/format/formatNumber';
import { useUpcomingReminders } from '../../features/reminders/application/useUpcomingReminders';
import {
  getReminderKey,
  KINDS_BY_TOPIC,
  type Reminder,
} from '../../features/reminders/domain/reminder';
import { formatFireTime } from '../../features/reminders/domain/reminderLabels';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Tile } from '../display/Tile';
import { Sheet } from '../feedback/Sheet';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { REMINDER_KIND_LABELS } from './reminderKindLabels';

function ReminderPreview({ reminder }: { reminder: Reminder }): ReactNode {
  const today = useToday();
  return (
    <View accessible style={styles.preview}>
      <Tile icon={REMINDER_KIND_LABELS[KINDS_BY_TOPIC[reminder.topic]].icon} />
      <View style={styles.texts}>
        <AppText variant="label" color="accentText">
          {formatFireTime(reminder.fireAt, today)}
        </AppText>
        <AppText variant="rowTitle">{reminder.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {reminder.body}
        </AppText>
      </View>
    </View>
  );
}

/** Names the next reminder, and opens the list of all that are scheduled. */
export function UpcomingRemindersRow(): ReactNode {
  const today = useToday();
  const reminders = useUpcomingReminders();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [nextReminder] = reminders;
  const tile = <Tile icon="notifications" tone={nextReminder ? 'accent' : 'neutral'} />;

  if (!nextReminder) {
    return <ListRow leading={tile} title="Next reminders" subtitle="None scheduled" />;
  }
  return (
    <>
      <ListRow
        leading={tile}
        title="Next reminders"
        subtitle={`${nextReminder.title}\n${formatFireTime(nextReminder.fireAt, today)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`${formatCount(reminders.length, 'reminder')} scheduled`}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {reminders.map((reminder) => (
              <ReminderPreview key={getReminderKey(reminder)} reminder={reminder} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.lg, padding: spacing.card },
  texts: { flex: 1, gap: 1 },
});
