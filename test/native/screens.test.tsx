import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { clientShopsApi } from '@shopbell/shared/api/agencies';
import { consultationApi } from '@shopbell/shared/api/consultation';
import { editableFields } from '@shopbell/shared/api/listing';
import { staffApi } from '@shopbell/shared/api/staff';
import { kyoto } from '../../dev/seed/kyoto/kyoto';
import { TEST_PASSWORD, TEST_TOKEN, testLogins } from '../../dev/stand-in/test-logins';
import { i18n } from '../../i18n';
import { rootNavigation } from '../../navigation/rootNavigation';
import { callApi } from '../../services/http';
import { dropSession } from '../../services/session';
import { signInThrough } from '../../services/signIn';
import { expectLoadedWith, openApp, ownSeededStandIn } from './running-app';

const standIn = ownSeededStandIn();
const { t } = i18n;
const newcomer = { email: 'newcomer@example.com', password: TEST_PASSWORD };
const keyword = kyoto.keywords[0].text;

const listed = async (path: string) =>
  (await standIn.api.as(TEST_TOKEN).send('GET', path)).body.items;

/** The first entry of one of the Kyoto shop's lists. */
async function first(list: string) {
  const [shop] = await listed('/shops');
  return (await listed(`/shops/${shop.id}/${list}`))[0];
}

async function firstOpened(list: string, idName: string) {
  const { id, text, title } = await first(list);
  return [text ?? title, { [idName]: id }];
}

// Each `Route` or `Route/tab` gives a text that it must show, then any parameters.
const entryScreens = {
  Welcome: () => [t('auth.tagline')],
  CreateAccount: () => [t('auth.signUpIntro')],
  ConfirmAddress: () => [newcomer.email, newcomer],
  RequestReset: () => [t('auth.reset.intro'), newcomer],
  NewPassword: () => [newcomer.email, newcomer],
  AcceptInvite: () => [t('invites.join.intro')],
};

const shopScreens = {
  Home: () => [t('simulation.estimate')],
  Reviews: async () => [(await first('reviews?filter=unanswered')).author],
  ReviewSelection: async () => [(await first('reviews?stars=5')).author, { title: '5', stars: 5 }],
  Reply: () => [t('reply.instruction.open')],
  'Analytics/overview': () => [t('simulation.estimate')],
  'Analytics/meo': () => [keyword],
  'Analytics/aio': () => [keyword],
  'Analytics/improve': () => [t('diagnosis.improve.inOrder')],
  Simulation: () => [t('simulation.caveat')],
  More: () => [kyoto.shop.name],
  Keywords: () => [keyword],
  Keyword: () => firstOpened('keywords', 'keywordId'),
  ShopDetails: () => ['Japan Standard Time (Tokyo)'],
  'Settings/autopilot': () => [t('autopilot.enabled.detail')],
  'Settings/reply': () => [t('voice.amount.title')],
  'Settings/posts': () => [t('posts.auto.create')],
  'Settings/language': () => ['Español'],
  'Settings/devices': () => [t('account.devices.current')],
  'Settings/contact': () => [t('account.contact.send')],
  'Settings/deletion': () => [t('account.deletion.warning')],
  Notifications: async () => [(await listed('/notifications'))[0].body],
  GoogleLink: () => [t('link.keepsSettings')],
  AutopilotHistory: async () => [(await first('autopilot/history')).text],
  Posts: async () => [(await first('posts')).text],
  Post: () => [t('posts.publishNow')],
  BasicInfo: () => [kyoto.profile.listing.description],
  ListingField: () => ['11:00', { field: 'hours' }],
  SpecialDays: () => ['2:00'],
  Menu: () => [kyoto.profile.menu[0].name],
  BulkMenu: () => [t('menu.bulk.hint')],
  ChangeAlerts: () => [kyoto.phone],
  RankHistory: () => firstOpened('keywords', 'keywordId'),
  MentionHistory: () => firstOpened('keywords', 'keywordId'),
  Todos: async () => [(await first('todos?state=open')).title],
  async Consultation() {
    const [shop] = await listed('/shops');
    const message = t('consultation.starters.month');
    await callApi(consultationApi.ask, { shopId: shop.id, message });
    return [t('consultation.nextActions')];
  },
  Surveys: async () => [(await first('surveys')).title],
  Survey: () => firstOpened('surveys', 'surveyId'),
  SurveyEditor: () => [t('surveys.form.titleHint')],
  Staff: () => ['haruka'],
};

const consoleScreens = {
  'Console/Shops': () => ['Peluquería Lucía', { screen: 'Shops' }],
  'Console/SubAgencies': () => ['Plaza Local Valencia', { screen: 'SubAgencies' }],
  'Console/Users': () => [t('agency.users.you'), { screen: 'Users' }],
  'Console/Skin': () => [t('skins.save'), { screen: 'Skin' }],
  Settings: () => ['Español'],
  async Staff() {
    const { items } = await callApi(clientShopsApi.list, {});
    return [t('staff.empty.title'), { shopId: items[0].id }];
  },
};

const tap = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

/** One test for each row, which also fails if the stack has a route, or the route a tab, without one. */
function testEach(screens) {
  const rows = Object.keys(screens);
  const routes = new Set(rows.map(row => row.split('/')[0]));

  test.each(rows)('%s', async row => {
    const [route, tab] = row.split('/');
    const [text, params] = await screens[row]();
    act(() => rootNavigation.dispatch(StackActions.replace(route, { tab, ...params })));
    await expectLoadedWith(text);

    expect(new Set(frontStack().routeNames)).toEqual(routes);
    if (tab) {
      const tabsListed = rows.filter(other => other.startsWith(`${route}/`));
      expect(screen.getAllByRole('tab').length).toBe(tabsListed.length);
    }
  });
}

const frontStack = (state = rootNavigation.getRootState()) =>
  state.type === 'stack' ? state : frontStack(state.routes[state.index].state);

describe('logged out', () => {
  openApp();
  testEach(entryScreens);
});

describe('a new owner', () => {
  openApp();

  test('goes through setup', async () => {
    const { email } = newcomer;
    await standIn.api.call(accountsApi.signUp, newcomer);
    const code = await standIn.api.lastCodeFor(email);
    await signInThrough(accountsApi.confirm, { ...newcomer, code });
    await expectLoadedWith(t('setup.language.title'));

    tap(t('common.continue'));
    fireEvent.changeText(screen.getByLabelText(t('shops.name')), 'Suzuya');
    tap(new RegExp(t('shops.industry')));
    fireEvent.press(screen.getByRole('radio', { name: t('shops.industries.restaurant') }));
    await expectLoadedWith(t('setup.shop.title'));

    tap(t('common.continue'));
    await expectLoadedWith(t('setup.connect.title'));

    jest.mocked(Linking.openURL).mockImplementationOnce(allowAtGoogle);
    tap(t('setup.connect.action'));
    fireEvent.press(await screen.findByRole('radio'));
    await expectLoadedWith(t('setup.location.title'));

    tap(t('setup.location.action'));
    await screen.findAllByRole('checkbox');
    await expectLoadedWith(t('setup.keywords.title'));
  });
});

/** Does the browser's part: it consents, and follows the redirects back into the app. */
async function allowAtGoogle(consentPage: string) {
  const redirectOf = async (url: string, request = {}) =>
    (await fetch(url, { ...request, redirect: 'manual' })).headers.get('location');
  const body = new URLSearchParams({ decision: 'allow' });
  const url = await redirectOf(await redirectOf(consentPage, { method: 'POST', body }));
  for (const [, onLink] of jest.mocked(Linking.addEventListener).mock.calls) onLink({ url });
}

describe('an owner', () => {
  openApp(testLogins.kyoto);
  testEach(shopScreens);

  test.each(editableFields)('edits the listing’s %s', async field => {
    act(() => rootNavigation.dispatch(StackActions.replace('ListingField', { field })));
    await expectLoadedWith(t(`listing.advice.${field}`));
  });

  test('backs out of setting up another shop', async () => {
    act(() => rootNavigation.dispatch(StackActions.replace('More')));
    tap(new RegExp(kyoto.shop.name));
    tap(t('shops.add'));
    await expectLoadedWith(t('setup.shop.title'));

    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else tap(t('common.close'));
    await expectLoadedWith(t('simulation.estimate'));
  });

  test('leaves no downloaded file behind when the session ends', async () => {
    jest.mocked(BlobUtil.fs.unlink).mockClear();
    await dropSession();
    await expectLoadedWith(t('auth.tagline'));
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/downloads');
  });
});

describe('an agency', () => {
  openApp(testLogins.agency);
  testEach(consoleScreens);

  test('discards an unsaved skin to act as a shop, and returns', async () => {
    act(() => rootNavigation.dispatch(StackActions.replace('Console', { screen: 'Skin' })));
    fireEvent.changeText(await screen.findByLabelText(t('skins.content.subtitle')), 'Unsaved');
    fireEvent.press(screen.getByRole('tab', { name: t('agency.tabs.Shops') }));
    await expectLoadedWith(t('agency.proxy.start'));
    fireEvent.press(screen.getAllByText(t('agency.proxy.start'))[0]);
    await expectLoadedWith(t('common.unsaved.elsewhere'));
    tap(t('common.unsaved.discard'));
    await expectLoadedWith(t('agency.proxy.actingAs'));
    tap(t('agency.proxy.end'));
    await expectLoadedWith(t('agency.tabs.SubAgencies'));
  });
});

describe('staff without a shop', () => {
  beforeAll(async () => {
    const [shop] = await listed('/shops');
    await standIn.api
      .as(TEST_TOKEN)
      .call(staffApi.remove, { shopId: shop.id, email: testLogins.staff.email });
  });
  openApp(testLogins.staff);

  test('are told to ask the owner', () => expectLoadedWith(t('shops.none.title')));
});
