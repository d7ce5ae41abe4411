import type { ComponentProps } from 'react';
import { Card } from '../Card';
import { Section } from '../Section';

/** A card with a title. */
export function Panel(section: ComponentProps<typeof Section>) {
  return (
    <Card>
      <Section {...section} />
    </Card>
  );
}
