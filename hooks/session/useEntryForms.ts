import {
  accountErrors,
  accountsApi,
  AddressInput,
  ConfirmationInput,
  CredentialsInput,
  NewPasswordInput,
  SignUpInput,
} from '@shopbell/shared/api/accounts';
import { invitesApi, JoinInput } from '@shopbell/shared/api/invites';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { signInThrough } from '../../services/signIn';
import { useForm } from '../api/useForm';
import { useDisplayLanguage } from '../useDisplayLanguage';

type AwaitCode = (credentials: CredentialsInput) => void;

export function useLogInForm(onUnconfirmed: AwaitCode) {
  return useForm({
    shape: CredentialsInput,
    initialValues: { email: '', password: '' },
    submit: credentials =>
      signInThrough(accountsApi.logIn, credentials).catch((error: CallFailure) => {
        if (!error.is(accountErrors.email_unconfirmed)) throw error;
        onUnconfirmed(credentials);
      }),
  });
}

export function useSignUpForm(onCodeSent: AwaitCode) {
  const language = useDisplayLanguage();
  return useForm({
    shape: SignUpInput,
    initialValues: { email: '', password: '' },
    async submit(credentials) {
      await callApi(accountsApi.signUp, { ...credentials, language });
      onCodeSent(credentials);
    },
  });
}

export function useConfirmationForm(credentials: CredentialsInput) {
  return useForm({
    shape: ConfirmationInput,
    initialValues: { ...credentials, code: '' },
    submit: input => signInThrough(accountsApi.confirm, input),
  });
}

export function useResetRequestForm(email: string, onCodeSent: (address: AddressInput) => void) {
  return useForm({
    shape: AddressInput,
    initialValues: { email },
    submit: async address => onCodeSent(await callApi(accountsApi.requestReset, address)),
  });
}

export function useNewPasswordForm(email: string) {
  return useForm({
    shape: NewPasswordInput,
    initialValues: { email, code: '', password: '' },
    submit: input => signInThrough(accountsApi.setNewPassword, input),
  });
}

export function useJoinForm() {
  const language = useDisplayLanguage();
  return useForm({
    shape: JoinInput,
    initialValues: { email: '', code: '', password: '' },
    submit: input => signInThrough(invitesApi.join, { ...input, language }),
  });
}
