import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPdf } from '../../components/certificates/StoredPdf';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showToast } from '../../components/feedback/Toast';
import { IconButton } from '../../components/inputs/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ResourceFallback } from '../../components/offers/ResourceFallback';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { useServices } from '../../core/services/ServicesContext';
import { useStoredPdf } from '../../features/certificates/application/useStoredPdf';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

export function OfferPdfScreen({ route }: StackScreenProps<'OfferPdf'>): ReactNode {
  const { pdfUrl, title } = route.params;
  const { config, pdfViewer } = useServices();
  const pdf = useStoredPdf(pdfUrl);
  const isEmbedded = pdf.data !== null && pdfViewer.kind === 'embedded';

  const openInBrowser = (): void => {
    openBrowserAsync(new URL(pdfUrl, config.apiUrl).href).catch(() =>
      showToast({ kind: 'error', message: 'This phone has no browser to open it in.' }),
    );
  };

  return (
    <Screen
      isScrollable={!isEmbedded}
      header={
        <StackHeader
          title={title}
          subtitle="The official PDF"
          actions={<IconButton icon="globe-outline" label="View online" onPress={openInBrowser} />}
        />
      }
    >
      <View style={[styles.content, isEmbedded && styles.embedded]}>
        <SavedCopyBanner resource={pdf} />
        {pdf.data === null ? (
          <ResourceFallback resource={pdf} skeleton={<SkeletonList rowCount={9} tileSize={28} />} />
        ) : (
          <StoredPdf fileName={pdf.data} onOpenInBrowser={openInBrowser} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  embedded: { flex: 1, paddingHorizontal: spacing.screen },
});
