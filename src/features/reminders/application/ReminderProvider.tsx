import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/react/useRequiredContext';
import { useServices } from '../../../core/services/ServicesContext';
import { createReminderStore, type ReminderState, type ReminderStore } from './reminderStore';

const ReminderContext = createContext<ReminderStore | null>(null);

export function ReminderProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createReminderStore(services));
  return <ReminderContext value={store}>{children}</ReminderContext>;
}

export function useReminderState<Selection>(
  selector: (state: ReminderState) => Selection,
): Selection {
  return useStore(useRequiredContext(ReminderContext, 'ReminderProvider'), selector);
}
