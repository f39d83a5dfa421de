import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../core/dates/calendarDate';
import { useNow } from '../../core/dates/CurrentTimeProvider';
import { formatShortDate, formatWeekdayDate } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import { useAndroidBack } from '../../core/react/useAndroidBack';
import { useCruiseLogs } from '../../features/cruises/application/useCruise';
import { useCruiseChart } from '../../features/cruises/application/useCruiseChart';
import { useLogEntry } from '../../features/cruises/application/useLogEntry';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getNightNumber, getTonightDate } from '../../features/cruises/domain/cruiseDates';
import { getMissedLogDate } from '../../features/cruises/domain/logEntry';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { AppText } from '../display/AppText';
import { Banner } from '../feedback/Banner';
import { SheetFrame } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { Chip } from '../inputs/Chip';
import { IconButton } from '../inputs/IconButton';
import { Row } from '../layout/Row';
import { useIsLargeText, useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { Keypad } from './Keypad';
import { LogEffectSummary } from './LogEffectSummary';
import { NightPicker } from './NightPicker';
import { useNightLogActions } from './useNightLogActions';

interface LogNightSheetProps {
  cruise: Cruise;
  initialDate?: CalendarDate;
  onClose: () => void;
}

export function LogNightSheet({ cruise, initialDate, onClose }: LogNightSheetProps): ReactNode {
  const now = useNow();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const holderLabel = useHolderLabel(cruise.holderName);
  const cruiseLogs = useCruiseLogs(cruise.id);
  const { chart, isPreview } = useCruiseChart(cruise);
  const entry = useLogEntry(cruise, cruiseLogs, chart?.tiers ?? [], initialDate);
  const { saveLog, deleteLog } = useNightLogActions(cruise.id, isPreview);
  const [isPickingNight, setIsPickingNight] = useState(false);
  const allowLeaving = useDiscardGuard(entry.hasEdits);
  useAndroidBack(() => {
    setIsPickingNight(false);
    return isPickingNight;
  });
  const { date, total, existingLog } = entry;

  if (isPickingNight) {
    const selectNight = (selectedDate: CalendarDate): void => {
      entry.selectDate(selectedDate);
      setIsPickingNight(false);
    };
    return (
      <SheetFrame title="Which night?" onClose={() => setIsPickingNight(false)}>
        <NightPicker
          cruise={cruise}
          cruiseLogs={cruiseLogs}
          selectedDate={date}
          onSelect={selectNight}
        />
      </SheetFrame>
    );
  }

  const missedDate = getMissedLogDate(cruise, cruiseLogs, now);
  const nightName =
    date === getTonightDate(now) ? 'Tonight' : `Night ${getNightNumber(cruise, date)}`;
  const closeAfter = (action: Promise<void>): void => {
    void action;
    allowLeaving();
    onClose();
  };

  return (
    <SheetFrame
      title="Log Night"
      onClose={onClose}
      headerAction={
        <Chip
          icon={isLargeText ? undefined : 'calendar-outline'}
          trailingIcon="chevron-down"
          label={isNarrowWindow ? nightName : `${nightName} · ${formatShortDate(date)}`}
          accessibilityLabel={`Date: ${nightName}, ${formatWeekdayDate(date)}`}
          onPress={() => setIsPickingNight(true)}
        />
      }
      footer={
        <Row>
          {existingLog && (
            <IconButton
              icon="trash-outline"
              label="Delete this log"
              color="error"
              onPress={() => closeAfter(deleteLog(existingLog))}
            />
          )}
          <View style={styles.saveButton}>
            <Button
              label="Save"
              isDisabled={total === null}
              onPress={() => closeAfter(saveLog(entry, total ?? 0))}
            />
          </View>
        </Row>
      }
    >
      {missedDate !== null && missedDate !== date && (
        <Banner
          tone="accent"
          icon="moon"
          title="Last night has no total"
          action={{ label: 'Log last night', onPress: () => entry.selectDate(missedDate) }}
        />
      )}
      <View style={styles.display}>
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
          {[holderLabel, 'Total points shown on the machine'].filter(Boolean).join(' · ')}
        </AppText>
        <AppText
          aria-live="polite"
          variant="display"
          color={total === null ? 'controlBorder' : 'text'}
          isCentered
          style={styles.total}
        >
          {formatInteger(total ?? 0)}
        </AppText>
        <LogEffectSummary
          total={total}
          effect={entry.effect}
          reachedTier={entry.reachedTier}
          isPreview={isPreview}
        />
      </View>
      <Keypad
        onDigit={entry.enterDigit}
        onClear={entry.clearTotal}
        onBackspace={entry.deleteDigit}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  display: { paddingTop: 4 },
  total: { fontSize: 52, lineHeight: 64 },
  saveButton: { flex: 1 },
});
