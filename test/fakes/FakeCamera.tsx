import { act, waitFor } from '@testing-library/react-native';
import { createPermissionHook } from 'expo';
import { useEffect } from 'react';

const PERMISSION_RESPONSES = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

class FakeCamera {
  /** A key of `PERMISSION_RESPONSES`. */
  permission;
  /** The player's answer to the system's prompt. */
  promptResult;
  /** The props of the mounted `CameraView`, or null. */
  viewProps = null;

  reset() {
    this.permission = 'undetermined';
    this.promptResult = 'granted';
  }

  async waitForView() {
    await waitFor(() => expect(this.viewProps).not.toBeNull());
  }

  /** Reports each payload as one frame, before React renders again. */
  async emitFrames(...payloads) {
    await this.waitForView();
    const { onBarcodeScanned } = this.viewProps;
    await act(async () => payloads.forEach((data) => onBarcodeScanned?.({ type: 'qr', data })));
  }

  async emitMountError() {
    await this.waitForView();
    await act(async () => this.viewProps.onMountError({ message: 'Injected camera failure.' }));
  }
}

export const fakeCamera = new FakeCamera();

beforeEach(() => fakeCamera.reset());

function FakeCameraView(props) {
  useEffect(() => {
    fakeCamera.viewProps = props;
    return () => (fakeCamera.viewProps = null);
  });
  return null;
}

/** The replacement for expo-camera in `jest.mock`. The permission hook is Expo's own. */
export const cameraModule = {
  CameraView: FakeCameraView,
  useCameraPermissions: createPermissionHook({
    getMethod: async () => PERMISSION_RESPONSES[fakeCamera.permission],
    requestMethod: async () => {
      if (PERMISSION_RESPONSES[fakeCamera.permission].canAskAgain) {
        fakeCamera.permission = fakeCamera.promptResult;
      }
      return PERMISSION_RESPONSES[fakeCamera.permission];
    },
  }),
};
