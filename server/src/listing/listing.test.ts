import { describe, expect, test, vi } from 'vitest';
import { changesApi, listingApi } from '@shopbell/shared/api/listing';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { runSweeps } from '../../../dev/stand-in/settle';
import { addListedShop, lostAnswer } from '../../../test/helpers/listed-shop';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { GoogleListings } from '../integrations/google/google-listings';

const { api, standIn } = await ownStandIn();
// Half past ten on the 11th in Kyoto, and still the 10th in Los Angeles.
await api.settle('2026-03-11T01:30Z');

const { approve, read, setSpecialDay, clearSpecialDay } = listingApi;
const period = (open, close) => ({ open, close });

/** Runs `meanwhile` after the next read of Google, before its caller sees the answer. */
function afterNextRead(meanwhile) {
  const google = standIn.app.get(GoogleListings);
  vi.spyOn(google, 'read').mockImplementationOnce(async access => {
    const listing = await GoogleListings.prototype.read.call(google, access);
    await meanwhile();
    return listing;
  });
}

describe('fields', () => {
  test('each is checked, and approving one pushes that one alone', async () => {
    const phoneNumbers = { primaryPhone: '075-222-0001', additionalPhones: ['090-1111-2222'] };
    const shop = await addListedShop(api, { listing: { description: 'Ramen.', phoneNumbers } });
    expect((await shop.call(read)).checks).toMatchObject({
      description: 'short',
      website: 'missing',
      phone: 'fixed',
    });

    const { checks } = await shop.call(approve, { website: ' ｓｕｚｕｙａ．ｅｘａｍｐｌｅ ' });
    expect(checks.website).toBe('fixed');
    await shop.call(approve, { phone: 'ＴＥＬ：０７５ー２２２ー０００２' });
    await shop.call(approve, { phone: '+81 75 222 0002' });
    expect(await shop.google()).toMatchObject({
      listingWrites: ['websiteUri', 'phoneNumbers'],
      listing: {
        description: 'Ramen.',
        website: 'https://suzuya.example',
        phoneNumbers: { ...phoneNumbers, primaryPhone: '075-222-0002' },
      },
    });

    await shop.follow({ listing: { description: 'あ'.repeat(750) } });
    expect(await shop.call(read)).toMatchObject({ checks: { description: 'fixed' }, alerts: 0 });
    expect((await shop.changes()).map(({ source }) => source)).toEqual(['app', 'app']);
  });

  test('an address is tidied and sent whole, in its own country', async () => {
    const shop = await addListedShop(api);
    const before = await shop.call(listingApi.readAddress);
    await shop.call(listingApi.approveAddress, before);
    const moved = {
      ...before,
      addressLines: [' 京都市下京区鐘町5 ', '', '鐘ビル2階'],
      postalCode: '〒６００ー８００１',
    };
    const { values } = await shop.call(listingApi.approveAddress, moved);
    expect(values.address).toBe('〒600-8001 京都府 京都市下京区鐘町5 鐘ビル2階');
    const { listing, listingWrites } = await shop.google();
    expect(listingWrites).toEqual(['storefrontAddress']);
    expect(listing.storefrontAddress).toEqual({
      regionCode: 'JP',
      languageCode: 'ja',
      postalCode: '600-8001',
      administrativeArea: '京都府',
      addressLines: ['京都市下京区鐘町5', '鐘ビル2階'],
    });

    const refusalOf = async address =>
      (await shop.attempt(listingApi.approveAddress, address)).body;
    for (const addressLines of [[' '], [...'123456']])
      expect((await refusalOf({ ...before, addressLines })).fields).toHaveProperty('addressLines');
    await shop.changeGoogle({ refuseEdits: 'PIN_DROP_REQUIRED' });
    expect((await refusalOf(before)).fields.address).toContain('place the pin');
  });

  test('a category is found by its start, and the additional ones stay', async () => {
    const [restaurant, ramen, bar] = ['restaurant', 'ramen_restaurant', 'bar'].map(id => ({
      name: `categories/gcid:${id}`,
    }));
    const categories = { primaryCategory: restaurant, additionalCategories: [ramen, bar] };
    const shop = await addListedShop(api, { listing: { categories } });
    expect(await shop.call(listingApi.findCategories, { search: 'ramen r' })).toEqual({
      items: [{ id: ramen.name, name: 'Ramen restaurant' }],
    });

    const choose = categoryId => shop.attempt(listingApi.approveCategory, { categoryId });
    expect((await choose(ramen.name)).body).toMatchObject({
      values: { category: 'ラーメン屋' },
      alerts: 0,
    });
    await choose(ramen.name);
    expect((await choose('categories/gcid:moon_base')).body.fields.category).toContain(
      'does not offer',
    );
    expect(await shop.google()).toMatchObject({
      listingWrites: ['categories'],
      listing: { categories: { primaryCategory: ramen, additionalCategories: [bar] } },
    });
  });

  test('a business without a storefront can find categories, and is given no address', async () => {
    const shop = await addListedShop(api);
    const address = await shop.call(listingApi.readAddress);
    await shop.follow({ listing: { storefrontAddress: null, serviceArea: { regionCode: 'JP' } } });
    expect((await shop.call(listingApi.findCategories, { search: 'ba' })).items).toHaveLength(2);
    expect((await shop.attempt(listingApi.approveAddress, address)).body.code).toBe(
      'no_storefront',
    );
    expect((await shop.google()).listingWrites).toEqual([]);
  });

  test('a bad value, or Google’s refusal, shows on its field', async () => {
    const shop = await addListedShop(api);
    const pastMidnight = [
      { weekday: 7, ...period('20:00', '03:00') },
      { weekday: 1, ...period('02:00', '09:00') },
    ];
    for (const [field, value, words] of [
      ['phone', '222-0001', 'area code'],
      ['website', 'javascript://alert(1)', 'example.com'],
      ['description', 'あ'.repeat(751), '750'],
      ['description', 'See www.suzuya.example', 'no web address'],
      ['description', 'See suzuya.jp', 'no web address'],
      ['hours', pastMidnight, 'overlap'],
      ['hours', [], 'Add the hours'],
    ]) {
      expect(await shop.attempt(approve, { [field]: value })).toMatchObject({
        status: 422,
        body: { fields: { [field]: expect.stringContaining(words) } },
      });
    }
    const both = await shop.attempt(approve, { name: 'Suzu', website: 'suzuya.example' });
    expect(both.body.code).toBe('one_field_only');
    await shop.changeGoogle({ refuseEdits: 'FORBIDDEN_WORDS' });
    expect((await shop.attempt(approve, { name: 'Best' })).body.fields.name).toContain('a word');
    expect((await shop.google()).listingWrites).toEqual([]);
  });

  test('the AI’s description is checked, and is only a suggestion', async () => {
    const shop = await addListedShop(api);
    const fit = 'Suzuya is a small noodle shop in Kyoto. We look forward to seeing you.';
    standIn.ai.script('listing_description', [`${fit} Book at https://suzuya.example now.`, fit]);
    expect(await shop.call(listingApi.suggestDescription)).toEqual({ text: fit });
    expect((await shop.google()).listingWrites).toEqual([]);
  });
});

describe('special days', () => {
  test('a date is merged into the list as Google has it now', async () => {
    const shop = await addListedShop(api);
    const closed = date => ({ date, closed: true, periods: [] });
    const theirs = [closed('2026-01-01'), closed('2026-05-05')];
    await shop.changeGoogle({ listing: { specialDays: theirs } });

    const periods = [period('00:00', '14:00'), period('18:00', '02:00')];
    const ours = { date: '2026-12-31', closed: false, periods };
    await shop.call(setSpecialDay, { date: ours.date, closed: true });
    expect((await shop.call(setSpecialDay, ours)).values.specialDays).toEqual([theirs[1], ours]);
    expect((await shop.google()).listing.specialHours.specialHourPeriods.at(-1)).toMatchObject({
      endDate: { year: 2027, month: 1, day: 1 },
      closeTime: { hours: 2 },
    });

    await shop.call(clearSpecialDay, { date: ours.date });
    expect((await shop.google()).listing.specialDays).toEqual(theirs);
  });

  test('impossible days are refused, by the shop’s own calendar', async () => {
    const shop = await addListedShop(api, { timeZone: 'America/Los_Angeles' });
    const set = (date, ...periods) => shop.attempt(setSpecialDay, { date, closed: false, periods });
    expect((await set('2026-03-10', period('13:00', '11:59'))).status).toBe(200);
    for (const [answer, field, words] of [
      [await set('2026-03-09', period('09:00', '17:00')), 'date', 'today or a later'],
      [await set('2026-04-31', period('09:00', '17:00')), 'date', 'Choose a date'],
      [await set('2026-04-01'), 'periods', 'Add the hours'],
      [await set('2026-04-01', period('13:00', '12:00')), 'periods', '11:59'],
      [await set('2026-03-11', period('09:00', '17:00')), 'specialDays', 'before or after'],
    ]) {
      expect(answer.body.fields[field]).toContain(words);
    }
  });

  test('of two at once, the second is told to wait and the first is kept', async () => {
    const shop = await addListedShop(api);
    const close = date => shop.attempt(setSpecialDay, { date, closed: true });
    let second;
    afterNextRead(async () => (second = await close('2026-05-06')));
    await close('2026-05-05');
    expect(second.body.code).toBe('listing_busy');
    expect((await close('2026-05-06')).body.values.specialDays).toHaveLength(2);
  });
});

describe('change alerts', () => {
  async function shopWithAlert() {
    const shop = await addListedShop(api, { phone: '111' });
    await shop.follow({ phone: '222' });
    const [{ id: changeId }] = await shop.changes();
    return { shop, decide: decision => shop.attempt(changesApi[decision], { changeId }) };
  }

  test('Google’s change is reported once, and reverted only on request', async () => {
    const { shop, decide } = await shopWithAlert();
    await api.settle();
    expect(await shop.changes()).toMatchObject([
      { field: 'phone', oldValue: '111', newValue: '222', source: 'platform', state: 'pending' },
    ]);
    expect((await shop.google()).phone).toBe('222');

    expect((await decide('revert')).body.state).toBe('reverted');
    expect((await decide('accept')).status).toBe(409);
    await api.settle();
    expect(await shop.google()).toMatchObject({ phone: '111', listingWrites: ['phoneNumbers'] });
    expect(await shop.changes()).toHaveLength(1);
    expect((await shop.call(notificationsApi.list)).items).toMatchObject([
      { kind: 'listing_changed' },
    ]);
  });

  test.each(['follow', 'changeGoogle'])(
    'after 111, 222 and 333 (%s), reverting the first alert gives 409',
    async how => {
      const { shop, decide } = await shopWithAlert();
      await shop[how]({ phone: '333' });
      expect(await decide('revert')).toMatchObject({
        status: 409,
        body: { code: 'change_outdated' },
      });
      expect((await shop.google()).phone).toBe('333');

      const [latest] = await shop.changes();
      await shop.call(changesApi.revert, { changeId: latest.id });
      expect((await shop.google()).phone).toBe('111');
    },
  );

  test('accepting makes Google’s value the shop’s own', async () => {
    const { shop, decide } = await shopWithAlert();
    await decide('accept');
    await shop.follow({ phone: '333' });
    expect(await shop.changes()).toMatchObject([
      { oldValue: '222', state: 'pending' },
      { oldValue: '111', state: 'accepted' },
    ]);
  });

  test('name, address and open status are reported, and closed when fixed on Google', async () => {
    const shop = await addListedShop(api);
    const { address } = (await shop.call(read)).values;
    await shop.follow({
      googleEdits: { name: 'Suzu', address: '宇治市1-1', openStatus: 'closedPermanently' },
    });
    await shop.follow({ listing: { openStatus: 'open' } });
    const changes = await shop.changes();
    expect(changes).toMatchObject([
      { field: 'openStatus', state: 'reverted' },
      { field: 'address', state: 'pending' },
      { field: 'name', state: 'pending' },
    ]);
    await shop.call(changesApi.revert, { changeId: changes[1].id });
    expect((await shop.google()).listing).toMatchObject({ name: 'Suzu', address });
  });

  test('an edit that Google is still reviewing raises none', async () => {
    const shop = await addListedShop(api, { holdEdits: true });
    await shop.call(approve, { name: 'Suzuya Honten' });
    await runSweeps(standIn);
    expect(await shop.call(read)).toMatchObject({
      values: { name: 'Suzuya Honten' },
      checks: { name: 'inReview' },
      alerts: 0,
    });
  });

  test('a revert that fails can be tried again, and writes once', async () => {
    const { shop, decide } = await shopWithAlert();
    await api.addFault({ target: 'google', path: 'getGoogleUpdated', status: 404, times: 1 });
    expect((await decide('revert')).status).toBe(502);
    await shop.changeGoogle({ refuseEdits: 'STALE_DATA' });
    expect((await decide('revert')).body.message).toContain('changed this recently');
    await shop.changeGoogle({ refuseEdits: null });
    await api.addFault(lostAnswer);
    expect((await decide('revert')).status).toBe(502);

    expect((await decide('revert')).body.state).toBe('reverted');
    expect(await shop.google()).toMatchObject({ phone: '111', listingWrites: ['phoneNumbers'] });
  });

  test('a slow read does not bring back what has just been reverted', async () => {
    const { shop, decide } = await shopWithAlert();
    afterNextRead(() => decide('revert'));
    await shop.call(listingApi.refresh);
    expect(await shop.call(read)).toMatchObject({ values: { phone: '111' }, alerts: 0 });
  });
});
