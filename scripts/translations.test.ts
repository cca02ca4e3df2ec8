import {readdirSync, readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';

const LOCALE_DIRECTORIES = ['src/locales', 'server/src/locales', 'models/locales'];

/** Words and spellings that the glossary in docs/languages.md replaces. */
const NON_GLOSSARY_PATTERNS = {
  hi: /(?<![\u0900-\u097F])दाम|संदेश|भुगतान|इकाई|सूची|किमी|[कखग]\u093C/,
  mr: /संदेश|हिशेब|एकक|मंजूर|सवलत|किमी|।/,
};

function flattenTexts(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

function readTexts(directory, language) {
  return readdirSync(`${directory}/${language}`)
    .filter(fileName => fileName.endsWith('.json'))
    .flatMap(fileName =>
      flattenTexts(
        JSON.parse(readFileSync(`${directory}/${language}/${fileName}`, 'utf8')),
        `${fileName}:`,
      ),
    );
}

function readPlaceholdersByKey(directory, language) {
  return Object.fromEntries(
    readTexts(directory, language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe.each(LOCALE_DIRECTORIES)('%s', directory => {
  test.each(['hi', 'mr'])('%s has the keys and placeholders of en', language => {
    expect(readPlaceholdersByKey(directory, language)).toEqual(
      readPlaceholdersByKey(directory, 'en'),
    );
  });

  test.each(['en', 'hi', 'mr'])('%s has no empty text', language => {
    expect(readTexts(directory, language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test.each(['hi', 'mr'])('%s follows the glossary', language => {
    const pattern = NON_GLOSSARY_PATTERNS[language];

    expect(readTexts(directory, language).filter(([, text]) => pattern.test(text))).toEqual([]);
  });

  test.each(['hi', 'mr'])('%s has no text left in English', language => {
    const isEnglish = text =>
      /[a-z]{3,} [a-z]{2,}/.test(text.replace(/{{.+?}}/g, '#')) && !/[\u0900-\u097F]/.test(text);

    expect(readTexts(directory, language).filter(([, text]) => isEnglish(text))).toEqual([]);
  });
});
