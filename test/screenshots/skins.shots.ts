import { drawBanner, drawLogo } from '../../dev/seed/artwork';
import { agencyBuilder } from '../helpers/agencies';
import { button, choice, field, ownDemo, shown, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';
import { choosePicture } from '../helpers/skins';

const demo = ownDemo();

const notices = {
  ja: 'サポート窓口は平日9時〜18時です。',
  en: 'We answer on weekdays from 9 to 6.',
  es: 'Te atendemos de lunes a viernes, de 9:00 a 18:00.',
};

tour('skins', async ({ page, snap, t, language }) => {
  const pick = name => choice(page, name).click();
  const build = agencyBuilder(demo.api);
  const client = await build.addAgency({ language });
  await demo.openAs(page, client.agent);
  await tab(page, t('agency.tabs.Skin')).click();
  await pick(t('skins.colors.hues.green'));
  await snap('skin-editor');

  await pick(t('skins.colors.shade', { level: 5 }));
  await button(page, t('skins.ai.action')).click();
  await choosePicture(page, t('skins.logo.add'), await drawLogo());
  await button(page, t('skins.logo.remove')).waitFor();
  await choosePicture(page, t('skins.banner.add'), await drawBanner());
  await button(page, t('skins.banner.remove', { place: 1 })).waitFor();
  await field(page, t('skins.content.notices')).fill(notices[language]);
  await field(page, t('skins.content.links')).fill(
    'https://instagram.com/plaza\nhttps://example.com',
  );
  await snap('skin-editor-filled', { whole: true });

  await pick(/^(深緑|Forest|Bosque)/);
  await button(page, t('skins.save')).click();
  await shown(page, t('skins.saved')).waitFor();
  await snap('skin-saved');

  await demo.openAs(page, await build.addSubAgency(client.agency));
  await tab(page, t('agency.tabs.Skin')).click();
  await button(page, t('skins.startOwn')).waitFor();
  await snap('skin-inherited');

  await demo.openAs(page, client);
  await shown(page, notices[language]).waitFor();
  await snap('skin-home', { whole: true });
});
