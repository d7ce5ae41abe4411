import { clsx } from 'clsx';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { INPUT_TYPE, type MarkedInputProps } from '../../../../../components/editor/inputContract';
import { Marks } from '../../../../../components/editor/Marks';

// Without something on it, the line after a final line break has no height.
const LAST_LINE = '\u200b';

const styles = StyleSheet.create({
  backdrop: { color: 'transparent' },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});

/** A textarea cannot hold marks, so they are drawn under it, on an invisible copy that sizes it. */
export function MarkedInput({ segments, ...input }: MarkedInputProps) {
  return (
    <View>
      <Text aria-hidden className={INPUT_TYPE} style={styles.backdrop}>
        <Marks segments={segments} />
        {LAST_LINE}
      </Text>
      <TextInput
        multiline
        value={segments.map(({ text }) => text).join('')}
        className={clsx(INPUT_TYPE, 'text-strong')}
        style={styles.input}
        {...input}
      />
    </View>
  );
}
