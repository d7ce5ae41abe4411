import { Scroll } from '../../components/layout/Scroll';

export function SkinEditor() {
  return <Scroll>{null}</Scroll>;
}
