import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { industries, shopsApi } from '@shopbell/shared/api/shops';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { printSign } from '../../../test/helpers/signs';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { AppError } from '../common/app-error';
import { Settings } from '../common/config/settings';
import { readAnswers } from './public/read-answers';

const { api, standIn } = await ownStandIn({
  TRUSTED_PROXIES: '127.0.0.1',
  SURVEY_ANSWERS_PER_MINUTE: String(new Settings().SURVEY_ANSWERS_PER_MINUTE),
});
const { owner, shopId, token } = await api.addShop({ name: '麺屋 髙﨑' });
standIn.clock.hold(new Date('2026-01-31T15:00Z'));

const [rating, source, liked, words] = [
  { id: 'rating', type: 'stars', label: '本日はいかがでしたか？' },
  { id: 'source', type: 'single', label: 'きっかけ', options: ['地図', '紹介'] },
  { id: 'liked', type: 'multi', label: '良かった点', options: ['味', '接客', '価格'] },
  { id: 'words', type: 'text', label: 'ご感想' },
];

async function addSurvey(questions = [rating, source, liked, words], title = 'アンケート') {
  const survey = await owner.call(surveysApi.create, { shopId, title, questions });
  const ids = { surveyId: survey.id };
  const download = async file =>
    Buffer.from(
      await (
        await fetch(`${api.url}/surveys/${survey.id}/${file}`, {
          headers: { authorization: `Bearer ${token}` },
        })
      ).arrayBuffer(),
    );
  return {
    ...survey,
    download,
    answer: answers => api.attempt(surveysApi.answer, { qrToken: survey.qrToken, answers }),
    submit: (fields, headers = {}) =>
      fetch(`${survey.url}/form`, { method: 'POST', headers, body: new URLSearchParams(fields) }),
    edit: edited => owner.call(surveysApi.update, { ...ids, title, questions: edited }),
    count: async () => (await owner.call(surveysApi.read, ids)).answerCount,
    totals: async () => (await owner.call(surveysApi.totals, ids)).questions,
    rows: async () => parse(await download('export'), { bom: true }),
  };
}

const countsOf = ({ counts }) =>
  Object.fromEntries(counts.map(({ value, count }) => [value, count]));

describe('building', () => {
  test('ids and options may be left out', async () => {
    const { questions } = await addSurvey([
      { type: 'stars', label: ' Stars ' },
      { type: 'text', label: 'Words', options: ['stray'] },
    ]);
    expect(questions).toEqual([
      { id: expect.any(String), type: 'stars', label: 'Stars', options: [] },
      { id: expect.any(String), type: 'text', label: 'Words', options: [] },
    ]);
    expect(questions[0].id).not.toBe(questions[1].id);
  });

  test.each([
    ['questions', []],
    ['questions', [words, words]],
    ['questions.0.id', [{ ...words, id: 'constructor' }]],
    ['questions.0.options', [{ ...source, options: undefined }]],
    ['questions.0.options', [{ ...source, options: ['Same', ' Same ', ''] }]],
  ])('a fault in %s is named', async (field, questions) => {
    const { status, body } = await owner.attempt(surveysApi.create, {
      shopId,
      title: 'A',
      questions,
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('the AI drafts in the display language, about what was asked, and saves nothing', async () => {
    const before = await owner.call(surveysApi.list, { shopId });
    const draft = await owner.call(surveysApi.draft, { shopId, focus: '待ち時間' });
    expect(draft.questions.map(({ label }) => label)).toContain('「待ち時間」はいかがでしたか？');
    expect(await owner.call(surveysApi.list, { shopId })).toEqual(before);
    expect((await owner.attempt(surveysApi.create, { shopId, ...draft })).status).toBe(201);
  });

  test('the AI’s unusable questions are dropped, and a survey of only those is an error', async () => {
    const lame = { type: 'single', label: 'Pick', options: ['Only'] };
    const sound = { type: 'text', label: 'Words', options: [] };
    standIn.ai.script('survey', [
      { title: 'A', questions: [lame, sound] },
      { title: 'A', questions: [lame] },
    ]);
    expect((await owner.call(surveysApi.draft, { shopId })).questions).toEqual([sound]);
    expect((await owner.attempt(surveysApi.draft, { shopId })).body.code).toBe('ai_unusable');
    standIn.ai.script('survey', []);
  });
});

describe('answering', () => {
  test('everyone gets the same review link, and answers are totalled per question', async () => {
    const survey = await addSurvey();
    const pleased = await survey.answer({
      rating: 5,
      source: '地図',
      liked: ['接客', '味', '味'],
      words: '最高',
    });
    const angry = await survey.answer({
      rating: '1',
      source: null,
      liked: '味',
      words: ' 遅い\r\n高い ',
    });
    expect(pleased).toEqual({
      status: 201,
      body: { reviewUrl: expect.stringContaining('writereview?placeid=') },
    });
    expect(angry).toEqual(pleased);

    const totals = await survey.totals();
    expect(totals.map(({ answerCount }) => answerCount)).toEqual([2, 1, 2, 2]);
    expect(totals.map(countsOf)).toEqual([
      { 1: 1, 2: 0, 3: 0, 4: 0, 5: 1 },
      { 地図: 1, 紹介: 0 },
      { 味: 2, 接客: 1, 価格: 0 },
      {},
    ]);
    expect(totals[0].averageStars).toBe(3);
    expect(totals[3].texts.map(({ text }) => text)).toEqual(['遅い\n高い', '最高']);
  });

  test('what does not fit its question is refused whole', async () => {
    const survey = await addSurvey();
    const misfits = [
      {},
      { words: ' ', liked: [] },
      { unknown: 1 },
      { rating: 6 },
      { rating: 4.5 },
      { rating: 5, source: 'テレビ' },
      { liked: ['味', '眺め'] },
      { words: 'あ'.repeat(1001) },
    ];
    for (const answers of misfits) expect((await survey.answer(answers)).status).toBe(422);
    expect(await survey.count()).toBe(0);
  });

  test('any value is either refused or read into one that reads the same again', () => {
    const questions = [rating, source, liked, words].map(question => ({
      options: [],
      ...question,
    }));
    const value = fc.oneof(fc.jsonValue(), fc.constantFrom('3', '地図', '味', ['価格', '味']));
    fc.assert(
      fc.property(fc.constantFrom(...questions), value, ({ id }, given) => {
        try {
          const read = readAnswers(questions, { [id]: given });
          expect(readAnswers(questions, read)).toEqual(read);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
        }
      }),
    );
  });

  test('the page keeps text as text, in the guest’s language or else the survey’s', async () => {
    const markup = '"><script>alert(1)</script>';
    const survey = await addSurvey(
      [rating, { ...source, label: `どれですか${markup}`, options: [markup, 'B'] }],
      markup,
    );
    const pageIn = async language =>
      (await fetch(survey.url, { headers: { 'accept-language': language } })).text();
    expect(await pageIn('es-ES')).toContain('Enviar mis respuestas');
    expect(await pageIn('ko')).toContain('回答を送信する');
    expect(await pageIn('en')).toContain('&lt;script&gt;');
    expect(await pageIn('en')).not.toContain('<script');
  });

  test('a form sent twice counts once, and a refused one comes back filled in', async () => {
    const survey = await addSurvey();
    for (const visit of ['a', 'a', 'b'])
      expect((await survey.submit({ '.visit': visit, rating: '5' })).url).toBe(
        `${survey.url}/thanks`,
      );
    const refused = await survey.submit({ source: '消えた選択肢', words: '長い感想</textarea>' });
    expect(refused.status).toBe(422);
    expect(await refused.text()).toContain('長い感想&lt;/textarea&gt;</textarea>');
    expect(await survey.count()).toBe(2);
  });

  test('a full house on one Wi-Fi gets through, and a flood does not', async () => {
    const survey = await addSurvey();
    const from = address => (_, visit) =>
      survey.submit({ '.visit': visit, rating: '5' }, { 'x-forwarded-for': address });
    const sent = await Promise.all(Array.from({ length: 65 }, from('192.0.2.1')));
    expect(sent.filter(({ status }) => status === 429)).toHaveLength(5);
    expect(await survey.count()).toBe(60);
    expect((await survey.answer({ rating: 5 })).status).toBe(201);
  });

  test('a deleted survey’s page says that it has ended', async () => {
    const survey = await addSurvey();
    await owner.call(surveysApi.remove, { surveyId: survey.id });
    const page = await api.send('GET', `/s/${survey.qrToken}`);
    expect(page).toEqual({ status: 404, body: expect.stringContaining('This survey has ended') });
    expect((await survey.answer({ rating: 5 })).body.code).toBe('survey_not_found');
  });
});

test('the list gives each survey its own count of answers', async () => {
  const [answered, untouched] = [await addSurvey(), await addSurvey()];
  await answered.answer({ rating: 5 });
  await answered.answer({ rating: 4 });
  const { items } = await owner.call(surveysApi.list, { shopId, limit: 100 });
  const counts = Object.fromEntries(items.map(({ id, answerCount }) => [id, answerCount]));
  expect(counts).toMatchObject({ [answered.id]: 2, [untouched.id]: 0 });
});

test('edits keep old answers readable, and the printed address working', async () => {
  const survey = await addSurvey();
  await survey.answer({ rating: 4, source: '紹介', liked: ['味', '価格'] });
  const edited = await survey.edit([
    { ...source, label: 'ご来店のきっかけ', options: ['地図', 'SNS'] },
    { ...rating, type: 'text', label: 'ひとこと' },
  ]);
  await survey.answer({ source: 'SNS', [edited.questions[1].id]: '満足' });
  await survey.edit(edited.questions);

  const totals = await survey.totals();
  expect(totals.map(({ retired }) => retired)).toEqual([false, false, true, true]);
  expect(totals[0].counts.at(-1)).toEqual({ value: '紹介', count: 1, retired: true });
  expect(await survey.rows()).toEqual([
    ['ご来店のきっかけ', 'ひとこと', rating.label, liked.label, '回答日時'],
    ['SNS', '満足', '', '', '2026-02-01 00:00:00'],
    ['紹介', '', '4', '味; 価格', '2026-02-01 00:00:00'],
  ]);
});

describe('the CSV', () => {
  test('12,000 answers with one timestamp export #12000 down to #2001', async () => {
    const survey = await addSurvey([words]);
    await api.control('POST', `/surveys/${survey.id}/answers`, {
      questionId: 'words',
      count: 12_000,
    });
    const newest = Array.from({ length: 10_000 }, (_, place) => `#${12_000 - place}`);
    expect((await survey.rows()).map(([first]) => first)).toEqual([words.label, ...newest]);
  });

  test('has a BOM, and formulas in labels and cells stay text', async () => {
    const survey = await addSurvey([{ ...words, label: '=1+1' }]);
    for (const text of ['a,"b"\nc', '=A1', '+81', '-1', '@x', '\t=A2', '\r=A3'])
      await survey.answer({ words: text });
    expect([...(await survey.download('export')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect((await survey.rows()).map(([first]) => first)).toEqual([
      "'=1+1",
      "'=A3",
      "'=A2",
      "'@x",
      "'-1",
      "'+81",
      "'=A1",
      'a,"b"\nc',
    ]);
  });
});

describe('the sign', () => {
  test('shows Japanese with its own fonts, rare characters included', async () => {
    const survey = await addSurvey();
    const sign = await printSign(await survey.download('sign'));
    const text = sign.text.replace(/\s/g, '');
    expect(text).toContain('本日のお食事はいかがでしたか？');
    expect(text).toContain('麺屋髙﨑');
    expect(sign.inkBetween(250, 270)).toBeGreaterThan(0.1);
    expect(sign.inkBetween(230, 245)).toBe(0);
  });

  test.each([
    ['김치 치킨 Kyoto', '김 치 킨'],
    ['麺屋 🍜👨‍🍳', '🍜 👨‍🍳'],
    ['辻\u{E0100}屋', '辻\u{E0100}'],
  ])('for “%s” is refused, naming what cannot be printed', async (name, lacking) => {
    const { id: surveyId } = await addSurvey();
    await owner.call(shopsApi.update, { shopId, name });
    expect(await owner.attempt(surveysApi.sign, { surveyId })).toMatchObject({
      status: 422,
      body: { code: 'sign_unprintable', message: expect.stringContaining(`「${lacking}」`) },
    });
  });

  test.each([
    ['Cafe\u0301\u200b♥\ufe0fPhở', 'Café♥Phở'],
    ['\ufa19田', '\ufa19田'],
  ])('prints “%s” as it looks', async (name, printed) => {
    const survey = await addSurvey();
    await owner.call(shopsApi.update, { shopId, name });
    const { text } = await printSign(await survey.download('sign'));
    expect(text.replace(/\s/g, '')).toContain(printed);
  });

  test.each(industries)('for %s is one page whose code opens the survey', async industry => {
    const survey = await addSurvey([{ type: 'text', label: '¿Qué te ha gustado de tu visita?' }]);
    await owner.call(shopsApi.update, {
      shopId,
      industry,
      name: 'Café Ñandú y compañía '.repeat(4),
    });
    const sign = await printSign(await survey.download('sign'));
    expect(sign).toMatchObject({
      pages: 1,
      scanned: survey.url,
      text: expect.stringContaining('Cuéntanoslo'),
    });
  });
});
