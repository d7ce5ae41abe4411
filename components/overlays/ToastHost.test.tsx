import { act, render, screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import '../../i18n';
import { toast } from '../../services/toast';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

const page = open => (
  <>
    <Sheet open={open} onClose={jest.fn()} title="Signature">
      <Text>The owner</Text>
    </Sheet>
    <ToastHost />
  </>
);

const animationEnds = () => act(() => jest.advanceTimersByTimeAsync(500));

test('a toast shows once, over an open sheet, and outlasts it', async () => {
  render(page(false));
  screen.rerender(page(true));
  await animationEnds();
  act(() => toast.failed('Not saved'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);

  screen.rerender(page(false));
  await animationEnds();
  expect(screen.queryByText('The owner')).toBeNull();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});

test('an earlier toast does not follow into a sheet', async () => {
  render(page(false));
  act(() => toast.failed('Old news'));
  expect(screen.getByText('Old news')).toBeOnTheScreen();
  screen.rerender(page(true));
  await animationEnds();
  expect(screen.queryByText('Old news')).toBeNull();
});
