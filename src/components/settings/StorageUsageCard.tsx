import type { ReactNode } from 'react';

import { MAX_STORED_BYTE_COUNT } from '../../features/offers/domain/eviction';
import { formatByteCount } from '../../features/settings/domain/storedOffers';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../feedback/ProgressBar';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

export function StorageUsageCard({ byteCount }: { byteCount: number }): ReactNode {
  return (
    <Card>
      <Row isSpaceBetween isWrapping>
        <AppText variant="title">{formatByteCount(byteCount)}</AppText>
        <AppText variant="caption" color="textSecondary">
          of {formatByteCount(MAX_STORED_BYTE_COUNT)}
        </AppText>
      </Row>
      <ProgressBar label="Space used" fraction={byteCount / MAX_STORED_BYTE_COUNT} />
      <AppText variant="caption" color="textSecondary">
        When this fills up, the offers you haven’t opened for longest make room.
      </AppText>
    </Card>
  );
}
