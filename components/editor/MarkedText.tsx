import type { ComponentProps } from 'react';
import type { KeywordMatcher } from '@shopbell/shared/keywords/matcher';
import { toSegments } from '@shopbell/shared/keywords/segments';
import { Text } from '../Text';
import { Marks } from './Marks';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  matcher: KeywordMatcher;
}

export function MarkedText({ text, matcher, ...rest }: Props) {
  return (
    <Text {...rest}>
      <Marks segments={toSegments(text, matcher(text))} />
    </Text>
  );
}
