import { useState, type ReactNode } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import type { YearSummary } from '../../features/planning/domain/annualStatus';
import {
  MAX_ADJUSTMENT_POINTS,
  parseAdjustmentPoints,
  saveStatusAdjustment,
} from '../../features/planning/domain/statusAdjustment';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import type { HolderName } from '../../features/player/domain/holder';
import { AppText } from '../display/AppText';
import { useDialog } from '../feedback/Dialog';
import { Sheet } from '../feedback/Sheet';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { TextField } from '../inputs/TextField';

const INVALID_POINTS_TEXT = `Enter whole points, from 0 to ${formatInteger(MAX_ADJUSTMENT_POINTS)}.`;

interface AdjustmentSheetProps {
  year: YearSummary;
  holderName: HolderName;
  onClose: () => void;
}

export function AdjustmentSheet({ year, holderName, onClose }: AdjustmentSheetProps): ReactNode {
  const updateData = useUpdatePlayerData();
  const showDialog = useDialog();
  const { startYear, adjustmentPoints, totalPoints } = year;
  const [text, setText] = useState(adjustmentPoints > 0 ? String(adjustmentPoints) : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const points = parseAdjustmentPoints(text);
  const loggedPoints = totalPoints - adjustmentPoints;

  const confirmDiscard = (): Promise<true | null> =>
    showDialog({
      title: 'Discard these points?',
      message: `Your total stays at ${formatInteger(totalPoints)}.`,
      actions: [{ value: true, label: 'Discard', variant: 'destructive' }],
      dismissLabel: 'Keep editing',
    });

  const dismissSheet = async (): Promise<void> => {
    if (points === adjustmentPoints || (await confirmDiscard())) {
      onClose();
    }
  };

  const saveAdjustment = async (): Promise<void> => {
    setIsSubmitted(true);
    if (points === null) {
      return;
    }
    onClose();
    if (await updateData((data) => saveStatusAdjustment(data, { holderName, startYear, points }))) {
      showToast({ message: 'Annual points updated' });
    }
  };

  return (
    <Sheet
      title="Play you didn’t log"
      onClose={() => void dismissSheet()}
      footer={<Button label="Save" onPress={saveAdjustment} />}
    >
      <AppText color="textSecondary">
        {`Add the points that aren’t in your nightly logs for ${formatDateRange(year.startDate, year.endDate)}.`}
      </AppText>
      <TextField
        label="Points not logged"
        placeholder="0"
        inputMode="numeric"
        hint={`${formatInteger(loggedPoints)} logged · ${formatInteger(loggedPoints + (points ?? 0))} in total`}
        error={isSubmitted && points === null ? INVALID_POINTS_TEXT : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAdjustment}
      />
    </Sheet>
  );
}
