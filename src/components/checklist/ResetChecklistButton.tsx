import type { ReactNode } from 'react';

import { resetChecklist } from '../../features/checklist/domain/checklistProgress';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { useDialog } from '../feedback/Dialog';
import { showToast } from '../feedback/Toast';
import { TextButton } from '../inputs/TextButton';

export function ResetChecklistButton(): ReactNode {
  const showDialog = useDialog();
  const updateData = useUpdatePlayerData();

  async function confirmReset(): Promise<void> {
    const choice = await showDialog({
      icon: 'refresh',
      title: 'Reset for a new cruise?',
      message: 'This unticks every item. Your cruises, logs and certificates stay as they are.',
      actions: [{ value: 'reset', label: 'Reset checklist' }],
    });
    if (choice === 'reset' && (await updateData(resetChecklist))) {
      showToast({ message: 'Ready for your next cruise' });
    }
  }

  return <TextButton label="Reset" onPress={() => void confirmReset()} />;
}
