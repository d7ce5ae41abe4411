import { Injectable } from '@nestjs/common';
import { accountSettingsErrors } from '@shopbell/shared/api/account-settings';
import { UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Settings } from '../common/config/settings';
import { Mailer } from '../integrations/mail/mailer';

@Injectable()
export class SupportService {
  constructor(
    private readonly settings: Settings,
    private readonly users: UserDirectory,
    private readonly mailer: Mailer,
  ) {}

  async forward(userId: string, message: string): Promise<void> {
    const { SUPPORT_EMAIL } = this.settings;
    if (!SUPPORT_EMAIL) throw new AppError(accountSettingsErrors.support_not_configured);
    const { email, role, language } = await this.users.get(userId);
    await this.mailer.send(SUPPORT_EMAIL, {
      subject: `Shopbell support: ${email}`,
      text: `From ${email} (${role}, ${language}, ${userId})\n\n${message}`,
      replyTo: email,
    });
  }
}
