import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { InputField, type InputFieldProps } from './InputField';

export function SecretField(props: InputFieldProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <InputField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          tone="muted"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
          className="mr-1"
        />
      }
      {...props}
    />
  );
}
