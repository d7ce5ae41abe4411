import { Button, type ButtonProps } from '../../components/Button';
import { useOnline } from '../../hooks/api/useOnline';

/** A button whose action needs the server. */
export function OnlineButton({ disabled, ...button }: ButtonProps) {
  return <Button {...button} disabled={!useOnline() || disabled} />;
}
