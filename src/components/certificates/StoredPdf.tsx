import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../core/services/ServicesContext';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';

interface StoredPdfProps {
  fileName: string;
  onOpenInBrowser: () => void;
}

/** Shows the PDF in the screen, or opens it in the phone's viewer app. */
export function StoredPdf({ fileName, onOpenInBrowser }: StoredPdfProps): ReactNode {
  const { pdfViewer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  // Android rejects a second launch while the first is pending, which would read as a missing viewer.
  const isViewerOpen = useRef(false);

  const openExternalViewer = useCallback(() => {
    if (pdfViewer.kind === 'external' && !isViewerOpen.current) {
      isViewerOpen.current = true;
      void pdfViewer
        .openFile(fileName)
        .catch(() => setHasFailed(true))
        .finally(() => {
          isViewerOpen.current = false;
        });
    }
  }, [pdfViewer, fileName]);
  useEffect(openExternalViewer, [openExternalViewer]);

  if (hasFailed) {
    const isExternal = pdfViewer.kind === 'external';
    return (
      <EmptyState
        icon="document-text"
        title={isExternal ? 'No app here opens PDFs' : 'This PDF didn’t open'}
        message={`${isExternal ? 'Install a PDF viewer' : 'Try again'}, or open the list in your browser, which needs a connection.`}
      >
        <Button label="Open in browser" icon="globe-outline" onPress={onOpenInBrowser} />
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          onPress={() => {
            setHasFailed(false);
            openExternalViewer();
          }}
        />
      </EmptyState>
    );
  }
  if (pdfViewer.kind === 'embedded') {
    return (
      <View style={styles.viewer}>
        <pdfViewer.View fileName={fileName} onError={() => setHasFailed(true)} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="document-text"
      title="Saved on this phone"
      message="The official list opens in your PDF viewer, with or without a connection."
    >
      <Button label="Open PDF" icon="open-outline" onPress={openExternalViewer} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
