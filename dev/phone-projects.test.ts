import 'reflect-metadata';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { displayLanguages } from '@shopbell/shared/languages';
import { Settings } from '../server/src/common/config/settings';

const ANDROID = 'android/app/src/main';

const read = (path: string) => readFileSync(path, 'utf8');
const infoPlist = read('ios/Shopbell/Info.plist');
const fonts = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));

test('both projects open the link that the server returns to after Google’s consent', () => {
  const [scheme] = new Settings().OAUTH_RETURN_URL.split(':');
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain(`android:scheme="${scheme}"`);
  expect(infoPlist).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`),
  );
});

test('both projects start the component that the app registers', () => {
  const { name } = JSON.parse(read('app.json'));
  expect(read(`${ANDROID}/java/app/shopbell/MainActivity.kt`)).toContain(`String = "${name}"`);
  expect(read('ios/Shopbell/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test.each(displayLanguages)('%s is declared, with a text for each iOS permission', language => {
  expect(read(`${ANDROID}/res/xml/locale_config.xml`)).toContain(`android:name="${language}"`);
  expect(infoPlist).toContain(`<string>${language}</string>`);
  const permissionsIn = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();
  expect(permissionsIn(read(`ios/Shopbell/${language}.lproj/InfoPlist.strings`))).toEqual(
    permissionsIn(infoPlist),
  );
});

test.each(fonts)('both projects hold %s', font => {
  const original = readFileSync(`assets/fonts/${font}`);
  const copies = readdirSync(`${ANDROID}/res/font`).filter(file =>
    original.equals(readFileSync(`${ANDROID}/res/font/${file}`)),
  );
  expect(copies).toHaveLength(1);
  expect(infoPlist).toContain(`<string>${font}</string>`);
  expect(read('ios/Shopbell.xcodeproj/project.pbxproj')).toContain(`${font} in Resources */,`);
});
