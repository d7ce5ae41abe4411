import { Injectable } from '@nestjs/common';
import OpenAI, { APIError } from 'openai';
import { aiErrors } from '@shopbell/shared/api/ai';
import { illustrationErrors } from '@shopbell/shared/api/posts';
import { MINUTE } from '@shopbell/shared/durations';
import { AppError } from '../../common/app-error';
import { Settings } from '../../common/config/settings';
import { toAiFailure } from './ai-failures';

const TIMEOUT = 3 * MINUTE;

function fail(error: unknown): never {
  if (error instanceof APIError && error.code === 'moderation_blocked')
    throw new AppError(illustrationErrors.illustration_blocked);
  const { kind, cause } = toAiFailure(error);
  throw new AppError(
    kind === aiErrors.ai_rejected ? kind : illustrationErrors.illustration_failed,
    { cause },
  );
}

@Injectable()
export class ImageClient {
  constructor(private readonly settings: Settings) {}

  assertConfigured(): void {
    if (!this.settings.IMAGE_BASE_URL || !this.settings.IMAGE_MODEL)
      throw new AppError(illustrationErrors.illustration_not_configured);
  }

  /** Can take minutes. An answer that holds only a URL is a failure: the server fetches none. */
  async generate(prompt: string): Promise<Buffer> {
    this.assertConfigured();
    const {
      IMAGE_BASE_URL: baseURL,
      IMAGE_MODEL: model,
      IMAGE_API_KEY: apiKey = 'none',
    } = this.settings;
    const { images } = new OpenAI({
      baseURL,
      apiKey,
      timeout: TIMEOUT,
      maxRetries: 0,
      logLevel: 'off',
    });
    const { data } = await images
      .generate({ model, prompt, n: 1, size: '1536x1024', output_format: 'jpeg' })
      .catch(fail);
    const encoded = data?.[0]?.b64_json;
    if (!encoded) throw new AppError(illustrationErrors.illustration_failed);
    return Buffer.from(encoded, 'base64');
  }
}
