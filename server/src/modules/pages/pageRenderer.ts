import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@gallihaat/models/language';
import type {Eta} from 'eta';
import {fileURLToPath} from 'node:url';
import {getTranslator} from '../../locales/translator';
import {DATA_DIRECTORY} from '../../paths';
import type {Settings} from '../../settings';

export interface PageView {
  /** A file in `data/pages`, which reads `content` as `it.content`. */
  templateName: 'store' | 'invite' | 'legal' | 'error';
  title: string;
  description: string;
  /** The canonical path. An error page has none. */
  path?: string;
  cursor?: string;
  imageUrl?: string | null;
  /** The deep link of the "Open in GalliHaat" button. */
  appUrl?: string;
  isIndexable: boolean;
  content?: object;
}

let templateEngine: Promise<Eta> | undefined;

async function loadTemplateEngine(): Promise<Eta> {
  const eta = await import('eta');
  const views = fileURLToPath(new URL('pages', DATA_DIRECTORY));
  return new eta.Eta({views, cache: true, rmWhitespace: true});
}

/** The query string of the current page in `language`, starting at `cursor`. */
export function buildPageQuery(language: Language, cursor?: string): string {
  return `?${new URLSearchParams({lang: language, ...(cursor && {cursor})})}`;
}

export async function renderPage(
  settings: Settings,
  language: Language,
  view: PageView,
): Promise<string> {
  templateEngine ??= loadTemplateEngine();
  return (await templateEngine).render(view.templateName, {
    ...view,
    language,
    t: getTranslator(language, 'pages'),
    appName: getTranslator(language, 'terms')('appName'),
    canonicalUrl: view.path && settings.PUBLIC_URL + view.path,
    supportEmail: settings.SUPPORT_EMAIL,
    downloadLinks: [
      {name: 'Google Play', url: settings.PLAY_STORE_URL},
      {name: 'App Store', url: settings.APP_STORE_URL},
    ].filter(link => link.url),
    languageLinks: LANGUAGES.map(code => ({
      code,
      name: LANGUAGE_NAMES[code],
      url: buildPageQuery(code, view.cursor),
    })),
  });
}
