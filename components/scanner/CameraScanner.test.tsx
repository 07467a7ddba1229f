import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { renderComponent } from '@/tests/support/render-component';
import { CameraScanner } from './CameraScanner';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    CameraView: (props: object) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  };
});

const requestPermission = jest.fn();
const onScan = jest.fn();

async function renderScanner(permission: { granted: boolean; canAskAgain?: boolean }) {
  jest.mocked(useCameraPermissions).mockReturnValue([permission, requestPermission, jest.fn()]);
  await renderComponent(<CameraScanner onScan={onScan} />);
}

it('reports a code that is in two frames once', async () => {
  await renderScanner({ granted: true });
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'abcdefgh' });
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'abcdefgh' });
  expect(onScan.mock.calls).toEqual([['abcdefgh']]);
});

it('asks for the permission on request', async () => {
  await renderScanner({ granted: false, canAskAgain: true });
  await userEvent.press(screen.getByText('Allow camera'));
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('opens the settings when the permission is denied for good', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScanner({ granted: false, canAskAgain: false });
  await userEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('says so when the camera does not start', async () => {
  await renderScanner({ granted: true });
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
});
