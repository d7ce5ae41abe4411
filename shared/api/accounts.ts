import {
  ChoiceField,
  CodeField,
  EmailField,
  Optional,
  PasswordField,
  TextField,
} from '../input/fields';
import { displayLanguages, type DisplayLanguage } from '../languages';
import { get, patch, post } from './endpoint';
import { defineErrors } from './errors';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 15;

export type Role = 'owner' | 'staff' | 'agency' | 'subagency';

export interface UserDetails {
  id: string;
  email: string;
  role: Role;
  agencyId: string | null;
  language: DisplayLanguage;
  createdAt: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: UserDetails;
}

export class AddressInput {
  @EmailField() email!: string;
}

export class SignInAttempt extends AddressInput {
  @Optional() @TextField({ max: 100 }) deviceId?: string;
  @Optional() @TextField({ max: 100, mayBeEmpty: true }) deviceName?: string;
}

export class SignUpInput extends AddressInput {
  @PasswordField(MIN_PASSWORD_LENGTH) password!: string;
  @Optional() @ChoiceField(displayLanguages) language?: DisplayLanguage;
}

export class CredentialsInput extends SignInAttempt {
  @PasswordField(1) password!: string;
}

/** Carries the password, so that a code cannot confirm one that a stranger chose for the address. */
export class ConfirmationInput extends CredentialsInput {
  @CodeField(CODE_DIGITS) code!: string;
}

export class NewPasswordInput extends SignInAttempt {
  @CodeField(CODE_DIGITS) code!: string;
  @PasswordField(MIN_PASSWORD_LENGTH) password!: string;
}

export class RenewalInput {
  @TextField({ max: 1000 }) refreshToken!: string;
}

export class PreferencesInput {
  @ChoiceField(displayLanguages) language!: DisplayLanguage;
}

export const accountsApi = {
  signUp: post('/auth/signup', SignUpInput).creates<{ email: string }>(),
  resendCode: post('/auth/resend', AddressInput).returns<{ email: string }>(),
  confirm: post('/auth/confirm', ConfirmationInput).returns<SignedIn>(),
  logIn: post('/auth/login', CredentialsInput).returns<SignedIn>(),
  requestReset: post('/auth/reset', AddressInput).returns<{ email: string }>(),
  setNewPassword: post('/auth/reset/confirm', NewPasswordInput).returns<SignedIn>(),
  refresh: post('/auth/refresh', RenewalInput).returns<Tokens>(),
  logOut: post('/auth/logout').returnsNothing(),
  me: get('/me').returns<UserDetails>(),
  setPreferences: patch('/me', PreferencesInput).returns<UserDetails>(),
};

export const accountErrors = defineErrors({
  wrong_credentials: {
    status: 401,
    ja: 'メールアドレスまたはパスワードが違います。',
    en: 'The e-mail address or password is wrong.',
    es: 'El correo o la contraseña no son correctos.',
  },
  email_unconfirmed: {
    status: 403,
    ja: 'メールで届いたコードでアドレスを確認してください。',
    en: 'Confirm your address with the code that we e-mailed you.',
    es: 'Confirma tu dirección con el código que te hemos enviado.',
  },
  wrong_code: {
    status: 422,
    ja: 'コードが違うか、有効期限が切れています。',
    en: 'This code is wrong or has expired.',
    es: 'El código no es correcto o ha caducado.',
  },
});
