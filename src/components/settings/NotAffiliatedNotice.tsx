import type { ReactNode } from 'react';

import { AppText } from '../display/AppText';

export function NotAffiliatedNotice(): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      Tierline is independent. It is not affiliated with or endorsed by any cruise line.
    </AppText>
  );
}
