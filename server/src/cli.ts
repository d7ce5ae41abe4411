#!/usr/bin/env node
import 'reflect-metadata';
import { existsSync } from 'node:fs';
import { Logger } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Option, program } from 'commander';
import { NewAgencyInput } from '@shopbell/shared/api/agencies';
import { displayLanguages, type DisplayLanguage } from '@shopbell/shared/languages';
import { AgenciesService } from './agencies/agencies.service';
import { AppError } from './common/app-error';
import { Clock } from './common/clock';
import { describeMissingServices, loadSettings } from './common/config/load-settings';
import { Settings } from './common/config/settings';
import { StartupError } from './common/config/startup-error';
import { openEmbeddedFolder } from './common/database/embedded-folder';
import { readInput } from './common/http/read-input';
import { Worker } from './common/jobs/worker';
import { createServer } from './create-server';

async function open(): Promise<NestFastifyApplication> {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = loadSettings(process.env);
  const engine = settings.DATABASE_URL ? undefined : await openEmbeddedFolder(settings.DATA_DIR);
  const app = await createServer(settings, new Clock(), engine);
  for (const missing of describeMissingServices(settings)) Logger.warn(missing);
  return app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
}

async function work(app: NestFastifyApplication): Promise<void> {
  await app.get(Worker).takeJobs();
  await app.get(Worker).scheduleSweeps();
  Logger.log('Shopbell is taking jobs');
}

program.name('shopbell').description('Settings come from the environment and from ./.env.');

program
  .command('serve')
  .description('serve the API and run background work')
  .option('--no-worker', 'leave background work to `shopbell worker`')
  .action(async ({ worker }: { worker: boolean }) => {
    const app = await open();
    if (worker) await work(app);
    const { PORT, HOST } = app.get(Settings);
    await app.listen(PORT, HOST);
    Logger.log(`Shopbell is listening on ${await app.getUrl()}`);
  });

program
  .command('worker')
  .description('run background work only')
  .action(async () => work(await open()));

program
  .command('invite-agency <name> <email>')
  .description('create an agency, and invite its first user by e-mail')
  .addOption(
    new Option('--language <code>', 'of the e-mail').choices(displayLanguages).default('en'),
  )
  .action(async (name: string, email: string, { language }: { language: DisplayLanguage }) => {
    const agency = readInput(NewAgencyInput, { name, email });
    const app = await open();
    await app
      .get(AgenciesService)
      .inviteTopAgency(agency, language)
      .finally(() => app.close());
    process.stdout.write(`Invited ${agency.email} to ${agency.name}.\n`);
  });

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof StartupError) program.error(error.message);
  if (error instanceof AppError) {
    const { message, fields = {} } = error.toBody('en');
    program.error([message, ...Object.entries(fields).map(field => field.join(': '))].join('\n'));
  }
  throw error;
});
