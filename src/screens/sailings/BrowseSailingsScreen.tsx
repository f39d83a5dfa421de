import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';

export function BrowseSailingsScreen(): ReactNode {
  return <Screen header={<TabHeader title="BrowseSailings" />} />;
}
