import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, Text } from 'react-native';
import '../../i18n';
import { Sheet } from './Sheet';

jest.useFakeTimers();

test('a sheet rises above the keyboard', async () => {
  render(
    <Sheet open onClose={jest.fn()} title="Signature">
      <Text>The owner</Text>
    </Sheet>,
  );
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  const shown = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

  await act(async () => {
    await frame.props.onLayout({ persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500, height: 300 } });
  });
  expect(frame).toHaveStyle({ paddingBottom: 300 });
});
