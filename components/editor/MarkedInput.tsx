import { clsx } from 'clsx';
import { Text, TextInput } from 'react-native';
import { INPUT_TYPE, type MarkedInputProps } from './inputContract';
import { Marks } from './Marks';

/** The text goes in as children, which can carry marks. Android throws if `value` is set as well. */
export function MarkedInput({ segments, ...input }: MarkedInputProps) {
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      className={clsx(INPUT_TYPE, 'text-strong')}
      {...input}
    >
      <Text>
        <Marks segments={segments} />
      </Text>
    </TextInput>
  );
}
