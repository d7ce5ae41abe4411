import type { DisplayLanguage, Localized } from '@shopbell/shared/languages';

const wording: Localized<Record<'notice' | 'title' | 'purpose' | 'deny' | 'allow', string>> = {
  ja: {
    notice:
      'これはGoogleの同意画面の代わりとなる開発用ページです。実際のアカウントには接続しません。',
    title: 'Shopbellがビジネス プロフィールへのアクセスを求めています',
    purpose: '口コミの閲覧と返信、投稿、店舗情報の編集、閲覧数の確認ができるようになります。',
    deny: '拒否',
    allow: '許可',
  },
  en: {
    notice: 'This page is a stand-in for Google’s consent screen. No real account is involved.',
    title: 'Shopbell wants access to your Business Profile',
    purpose:
      'It will be able to read and answer reviews, publish posts, edit your listing and see its figures.',
    deny: 'Deny',
    allow: 'Allow',
  },
  es: {
    notice:
      'Esta página simula la pantalla de consentimiento de Google. No usa ninguna cuenta real.',
    title: 'Shopbell quiere acceder a tu Perfil de Empresa',
    purpose:
      'Podrá leer y responder reseñas, crear publicaciones, editar tu ficha y ver sus cifras.',
    deny: 'Denegar',
    allow: 'Permitir',
  },
};

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f1f3f4;
    color: #1f2328; font: 16px/1.5 system-ui, sans-serif }
  main { margin: 16px; padding: 28px; max-width: 380px; border-radius: 16px; background: #fff }
  h1 { margin: 24px 0 8px; font-size: 22px; line-height: 1.3 }
  aside { padding: 12px; border-radius: 8px; background: #fff4d6; font-size: 14px }
  form { display: flex; gap: 12px; margin-top: 28px }
  button { flex: 1; min-height: 48px; border: 1px solid #1a56c4; border-radius: 24px;
    background: #fff; color: #1a56c4; font: inherit; font-weight: 600; cursor: pointer }
  button[value=allow] { background: #1a56c4; color: #fff }`;

/** The form posts to the page's own address, query included. */
export function consentPage(language: DisplayLanguage): string {
  const { notice, title, purpose, deny, allow } = wording[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  <aside>${notice}</aside>
  <h1>${title}</h1>
  <p>${purpose}</p>
  <form method="post">
    <button name="decision" value="deny">${deny}</button>
    <button name="decision" value="allow">${allow}</button>
  </form>
</main>
</html>`;
}
