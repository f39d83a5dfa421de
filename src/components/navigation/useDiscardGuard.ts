import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '../feedback/Dialog';

/** Asks before a form with edits is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isLeavingAllowed = useRef(false);

  const confirmDiscard = (): Promise<true | null> =>
    showDialog({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      actions: [{ value: true, label: 'Discard', variant: 'destructive' }],
      dismissLabel: 'Keep editing',
    });

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
