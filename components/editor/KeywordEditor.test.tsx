import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import '../../i18n';
import { KeywordEditor } from './KeywordEditor';

// Jest's own TextInput accepts what makes the real one throw.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);

const matcher = compileKeywords([
  { text: 'ギョーザ', lang: 'ja', spellings: [{ lang: 'fr', text: 'gyozas maison' }] },
]);

function Editor({ initial = '', ...props }) {
  const [value, setValue] = useState(initial);
  return (
    <KeywordEditor
      label="Reply"
      matcher={matcher}
      level="medium"
      value={value}
      onChangeText={setValue}
      {...props}
    />
  );
}

const input = () => screen.getByLabelText('Reply');
const marks = () => screen.queryAllByTestId('keyword-mark').map(mark => mark.props.children);

/** As the native view reports an edit. */
function type(text) {
  const eventCount = input().props.mostRecentEventCount + 1;
  fireEvent(input(), 'change', { nativeEvent: { text, eventCount } });
}

test('gives the platform’s own input its text as children, and nothing that breaks composition', () => {
  render(<Editor initial="Nos gyozas maison !" />);
  expect(input().type).toBe(
    Platform.select({ ios: 'RCTMultilineTextInputView', android: 'AndroidTextInput' }),
  );
  expect(input()).toHaveTextContent('Nos gyozas maison !');
  expect(marks()).toEqual(['gyozas maison']);
  const { text, selection, maxLength } = input().props;
  expect([text, selection, maxLength].filter(prop => prop ?? false)).toEqual([]);
});

test('hands each step of a composition back unchanged, to the same input', () => {
  render(<Editor />);
  const steps = [
    ['ｇ', []],
    ['ぎょ', []],
    ['ぎょーざ', ['ぎょーざ']],
    ['ｷﾞｮｰｻﾞ\u3000\n', ['ｷﾞｮｰｻﾞ']],
    ['', []],
  ];
  for (const [text, marked] of steps) {
    type(text);
    expect(input()).toHaveTextContent(text, { normalizer: shown => shown });
    expect(marks()).toEqual(marked);
  }
  // A remounted input would have started counting again.
  expect(input().props.mostRecentEventCount).toBe(steps.length);
});

test('counts against the cap, and only hints when it is passed', () => {
  render(<Editor initial="ギョーザ" />);
  expect(screen.getByText('Keywords 1 of 1 · Medium')).toBeOnTheScreen();
  expect(screen.queryByText(/more keywords/)).toBeNull();

  type('ギョーザ, gyozas maison');
  expect(screen.getByText('Keywords 2 of 1 · Medium')).toBeOnTheScreen();
  expect(screen.getByText(/more keywords/)).toBeOnTheScreen();
  expect(input()).toHaveTextContent('ギョーザ, gyozas maison');
});

test('only counts where no amount applies', () => {
  render(<Editor initial="ギョーザとギョーザ" level={undefined} />);
  expect(screen.getByText('Keywords: 2')).toBeOnTheScreen();
  expect(screen.queryByText(/more keywords/)).toBeNull();
});

test('shows streamed text marked but locked, with no hint yet', () => {
  render(<Editor value="ギョーザとギョーザ" readOnly />);
  expect(input().props.editable).toBe(false);
  expect(marks()).toHaveLength(2);
  expect(screen.queryByText(/more keywords/)).toBeNull();
});
