import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import * as RendererProxy from 'react-native/Libraries/ReactNative/RendererProxy';

import { Overlay, OverlayHost } from '../feedback/Overlay';
import { TextBox } from './TextField';

// The preset's mock lacks the effect that writes `value` back to the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

function OverlayForm({ transformText }) {
  const [text, setText] = useState('a');
  return (
    <Overlay onBack={() => {}}>
      <TextBox label="Name" value={text} onChangeText={(typed) => setText(transformText(typed))} />
    </Overlay>
  );
}

/** Returns the texts that `TextInput` writes to the native view after `text` is typed. */
function listNativeWrites(text, transformText) {
  const dispatchCommand = jest.spyOn(RendererProxy, 'dispatchCommand').mockReset();
  render(
    <OverlayHost>
      <OverlayForm transformText={transformText} />
    </OverlayHost>,
  );
  fireEvent(screen.getByLabelText('Name'), 'change', { nativeEvent: { text, eventCount: 1 } });
  return dispatchCommand.mock.calls.map(([, , [, writtenText]]) => writtenText);
}

test('leaves typed text untouched inside an overlay', () => {
  expect(listNativeWrites('ab', (text) => text)).toEqual([]);
});

test('restores the value if its owner rejects the typed text', () => {
  expect(listNativeWrites('ab', () => 'a')).toEqual(['a']);
});
