import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { getOfferDirectory } from './phoneFileCache';
import { phonePdfViewer } from './phonePdfViewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

if (Platform.OS === 'android') {
  test('opens a content URI in another app, with read permission', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockImplementation(function () {
      return `content://provider/${this.name}`;
    });

    await phonePdfViewer.openFile('offer.pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/offer.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('rejects if no app opens PDFs', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await expect(phonePdfViewer.openFile('offer.pdf')).rejects.toThrow('No Activity found');
  });
} else {
  test('loads the file with access to the offer directory only, and without scripts', () => {
    render(<phonePdfViewer.View fileName="offer.pdf" onError={jest.fn()} />);

    expect(screen.root.props).toMatchObject({
      source: { uri: new File(getOfferDirectory(), 'offer.pdf').uri },
      originWhitelist: ['file://*'],
      allowingReadAccessToURL: getOfferDirectory().uri,
      javaScriptEnabled: false,
    });
  });

  test.each(['error', 'contentProcessDidTerminate'])('reports the %s event', (eventName) => {
    const onError = jest.fn();
    render(<phonePdfViewer.View fileName="offer.pdf" onError={onError} />);

    fireEvent(screen.root, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  });
}
