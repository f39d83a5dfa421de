import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewer, StoredPdfProps } from '../Services';
import { getOfferDirectory, getOfferFile } from './phoneFileCache';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function StoredPdfWebView({ fileName, onError }: StoredPdfProps): ReactNode {
  return (
    <WebView
      source={{ uri: getOfferFile(fileName).uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={getOfferDirectory().uri}
      javaScriptEnabled={false}
      onError={onError}
      // iOS can end the web view's process to free memory, which leaves a blank page and no error.
      onContentProcessDidTerminate={onError}
    />
  );
}

/** Resolves when the viewer closes. Rejects if no installed app opens PDFs. */
async function openFileInViewerApp(fileName: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: getOfferFile(fileName).contentUri,
    type: 'application/pdf',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

// expo-web-browser cannot open a local file, and Android's WebView cannot render a PDF.
export const phonePdfViewer: PdfViewer =
  Platform.OS === 'android'
    ? { kind: 'external', openFile: openFileInViewerApp }
    : { kind: 'embedded', View: StoredPdfWebView };
