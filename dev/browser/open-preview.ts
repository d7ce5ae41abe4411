import type { Page } from '@playwright/test';
import type { StandInClient } from '../stand-in/client';
import { TEST_PASSWORD } from '../stand-in/test-logins';

/** Opens the preview already logged in as a test user. */
export async function openPreviewAs(page: Page, api: StandInClient, email: string): Promise<void> {
  const { body } = await api.send('POST', '/auth/login', {
    email,
    password: TEST_PASSWORD,
    deviceName: 'Browser preview',
  });
  await page.goto(`${api.url}/health`);
  await page.evaluate(session => localStorage.setItem('vault', session), JSON.stringify(body));
  await page.goto(api.url);
}
