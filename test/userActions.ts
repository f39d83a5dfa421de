import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control, then presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // `fireEventAsync` awaits the handler, which may itself be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(control));
}

export async function openTab(name) {
  await press(name, 'tab');
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Sets a `DateField` (`YYYY-MM-DD`) or a `TimeField` (`HH:mm`). */
export async function pickValue(label, text) {
  await press(new RegExp(`^${label}:`));
  await enterText(`${label} picker`, text);
}

/** Types on the Log Night keypad. */
export async function enterDigits(digits) {
  for (const digit of digits) {
    await press(digit);
  }
}
