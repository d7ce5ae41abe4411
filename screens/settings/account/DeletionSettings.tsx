import { Scroll } from '../../../components/layout/Scroll';
import { DeletionForm } from './DeletionForm';

export function DeletionSettings() {
  return (
    <Scroll>
      <DeletionForm />
    </Scroll>
  );
}
