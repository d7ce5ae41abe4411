import type { ComponentProps } from 'react';
import { Card } from '../Card';
import { TitledSection } from '../TitledSection';

/** A card with a title. */
export function Panel(section: ComponentProps<typeof TitledSection>) {
  return (
    <Card>
      <TitledSection {...section} />
    </Card>
  );
}
