import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BarChart } from './BarChart';

const points = [1, 2, null].map((value, place) => ({
  key: `day-${place}`,
  value,
  axisLabel: `Day ${place}`,
  readout: `Readout ${place}`,
}));

function renderChart() {
  render(<BarChart points={points} summary="Calls by day" formatTick={String} />);
  const chart = screen.getByRole('img', { name: 'Calls by day' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return chart;
}

const at = locationX => ({ nativeEvent: { locationX } });

test('tiny counts keep an axis of whole numbers', () => {
  renderChart();
  expect(screen.getAllByText(/^[\d.]+$/).map(label => label.props.children)).toEqual([
    '0',
    '1',
    '2',
    '3',
  ]);
});

test('the readout follows a finger past the edge, and gives way to a scroll', () => {
  const { onResponderGrant, onResponderMove, onResponderTerminate } = renderChart().props;
  // On Android, answering true here would keep the page from scrolling.
  act(() => expect(onResponderGrant(at(40))).toBeUndefined());
  expect(screen.getByText('Readout 0')).toBeOnTheScreen();
  act(() => onResponderMove(at(420)));
  expect(screen.getByText('Readout 2')).toBeOnTheScreen();
  act(() => onResponderTerminate());
  expect(screen.queryByText(/Readout/)).toBeNull();
});
