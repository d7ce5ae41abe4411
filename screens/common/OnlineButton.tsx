import { CapsuleButton, type CapsuleButtonProps } from '../../components/CapsuleButton';
import { useOnline } from '../../hooks/api/useOnline';

/** A button whose action needs the server. */
export function OnlineButton({ disabled, ...button }: CapsuleButtonProps) {
  return <CapsuleButton {...button} disabled={!useOnline() || disabled} />;
}
