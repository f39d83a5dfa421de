import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../core/dates/formatDate';
import type { Certificate } from '../../features/certificates/domain/certificate';
import { confirmDeadline } from '../../features/certificates/domain/certificateUpdates';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { showToast } from '../feedback/Toast';
import { Chip } from '../inputs/Chip';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

export function EstimatedDeadlineCard({ certificate }: { certificate: Certificate }): ReactNode {
  const navigation = useNavigation();
  const updateData = useUpdatePlayerData();
  const confirmEstimate = async (): Promise<void> => {
    if (await updateData((data) => confirmDeadline(data, certificate.id))) {
      showToast({ message: 'Deadline confirmed' });
    }
  };
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="rowTitle">
          {`Does your certificate say ${formatShortDate(certificate.bookBy)}?`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          The real deadline can be weeks earlier.
        </AppText>
      </View>
      <Row isWrapping style={styles.actions}>
        <Chip
          label="Confirm date"
          icon="checkmark"
          isSelected
          onPress={() => void confirmEstimate()}
        />
        <Chip
          label="Change date"
          onPress={() => navigation.navigate('CertificateForm', { certificateId: certificate.id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  actions: { rowGap: 0 },
});
