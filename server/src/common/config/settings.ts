import { Type } from 'class-transformer';
import {
  IsEmail,
  IsIn,
  IsInt,
  IsOptional,
  IsString,
  IsUrl,
  Matches,
  Max,
  Min,
  MinLength,
} from 'class-validator';
import { field, Tidy } from '@shopbell/shared/input/fields';

const Count = (min = 1) =>
  field(
    Type(() => Number),
    IsInt(),
    Min(min),
  );
const WebAddress = () =>
  field(
    Tidy(url => url.replace(/\/+$/, '')),
    IsUrl({
      protocols: ['http', 'https'],
      require_protocol: true,
      require_tld: false,
      allow_underscores: true,
    }),
  );
const OptionalText = () => field(IsOptional(), IsString());

/** Every setting, named as its environment variable. `.env.example` explains each. */
export class Settings {
  @IsString() HOST = '127.0.0.1';
  @Count(0) @Max(65535) PORT = 3000;
  @IsOptional() @WebAddress() PUBLIC_URL!: string;
  @OptionalText() TRUSTED_PROXIES?: string;
  @IsIn(['info', 'warn', 'error', 'silent']) LOG_LEVEL = 'info';

  @IsString() DATA_DIR = 'data';
  @IsOptional() @Matches(/^postgres(ql)?:\/\//) DATABASE_URL?: string;
  @Count(2) DATABASE_POOL_SIZE = 10;

  @MinLength(32) TOKEN_SECRET!: string;
  @MinLength(32) ENCRYPTION_SECRET!: string;

  @Count() REQUESTS_PER_MINUTE = 600;
  @Count() AI_REQUESTS_PER_MINUTE = 60;
  @Count() SIGN_INS_PER_MINUTE = 60;
  @Count() SURVEY_ANSWERS_PER_MINUTE = 60;

  @IsOptional() @Matches(/^smtps?:\/\//) SMTP_URL?: string;
  @OptionalText() MAIL_FROM?: string;
  @IsOptional() @IsEmail() SUPPORT_EMAIL?: string;

  @OptionalText() GOOGLE_CLIENT_ID?: string;
  @OptionalText() GOOGLE_CLIENT_SECRET?: string;
  @IsOptional() @WebAddress() GOOGLE_BASE_URL?: string;
  @Count() GOOGLE_REQUESTS_PER_MINUTE = 300;
  @Count() GOOGLE_TIMEOUT_MS = 6000;
  @Matches(/^[a-z][a-z\d+.-]*:\/\//) OAUTH_RETURN_URL = 'shopbell://link';

  @IsOptional() @WebAddress() AI_BASE_URL?: string;
  @OptionalText() AI_MODEL?: string;
  @OptionalText() AI_API_KEY?: string;
  @IsIn(['max_tokens', 'max_completion_tokens']) AI_TOKEN_LIMIT_FIELD = 'max_completion_tokens';
  @Count() AI_TOKEN_LIMIT = 4096;
  @Count() AI_TIMEOUT_MS = 20_000;

  @IsOptional() @WebAddress() IMAGE_BASE_URL?: string;
  @OptionalText() IMAGE_MODEL?: string;
  @OptionalText() IMAGE_API_KEY?: string;

  @OptionalText() PLACES_API_KEY?: string;

  @WebAddress() CHATGPT_BASE_URL = 'https://api.openai.com/v1';
  @OptionalText() CHATGPT_MODEL?: string;
  @OptionalText() CHATGPT_API_KEY?: string;
  @WebAddress() GEMINI_BASE_URL = 'https://generativelanguage.googleapis.com/v1beta';
  @OptionalText() GEMINI_MODEL?: string;
  @OptionalText() GEMINI_API_KEY?: string;
  @IsOptional() @WebAddress() AIMODE_BASE_URL?: string;
  @OptionalText() AIMODE_MODEL?: string;
  @OptionalText() AIMODE_API_KEY?: string;
}
