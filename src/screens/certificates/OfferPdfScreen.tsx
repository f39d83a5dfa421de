import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPdf } from '../../components/certificates/StoredPdf';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showToast } from '../../components/feedback/Toast';
import { Button } from '../../components/inputs/Button';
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

  const fallback = pdf.hasWriteError ? (
    <EmptyState
      icon="download"
      title="This PDF couldn’t be saved"
      message="Your phone’s storage may be full. Free up some space, or read it in your browser."
    >
      <Button label="Open in browser" icon="globe-outline" onPress={openInBrowser} />
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        isLoading={pdf.isRequestPending}
        onPress={pdf.retry}
      />
    </EmptyState>
  ) : (
    <ResourceFallback resource={pdf} skeleton={<SkeletonList rowCount={9} tileSize={28} />} />
  );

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
          fallback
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
