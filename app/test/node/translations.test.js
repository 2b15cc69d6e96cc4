import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@kirana/core/languages';

const SOURCE = join(import.meta.dirname, '../../src');
const CORE = join(import.meta.dirname, '../../../core/src');

const readAll = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => ending.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'));

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const textsOf = (language) =>
  readAll(join(SOURCE, 'i18n/locales', language), /\.json$/).flatMap((json) =>
    flatten(JSON.parse(json)),
  );

const placeholdersByKey = (texts) =>
  Object.fromEntries(texts.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

const english = textsOf('en');
const isDefined = (key) =>
  english.some(([defined]) => defined.replace(/_(one|other)$/, '') === key);
const literalsIn = (sources, pattern) =>
  sources.flatMap((source) => Array.from(source.matchAll(pattern), (match) => match[1]));

for (const language of LANGUAGES) {
  test(`${language} has every key once, with the same placeholders and Latin digits`, () => {
    const texts = textsOf(language);
    assert.deepEqual(placeholdersByKey(texts), placeholdersByKey(english));
    assert.equal(new Set(texts.map(([key]) => key)).size, texts.length);
    assert.deepEqual(
      texts.filter(([, text]) => text.trim() === '' || /(?![0-9])\p{Nd}/u.test(text)),
      [],
    );
  });
}

test('every key that the code names has its words', () => {
  const sections = new Set(english.map(([key]) => key.split('.')[0]));
  const keys = literalsIn(readAll(SOURCE, /\.jsx?$/), /'(\w+(?:\.\w+)+)'/g).filter((key) =>
    sections.has(key.split('.')[0]),
  );
  assert.ok(keys.length > 100);
  assert.deepEqual(
    keys.filter((key) => !isDefined(key)),
    [],
  );
});

test('every error that a rule names has its words', () => {
  const codes = literalsIn(readAll(CORE, /\.js$/), /error: '((?:[a-z]+_)+[a-z]+)'/g).filter(
    (code) => code !== 'not_a_number',
  );
  assert.ok(codes.length > 10);
  assert.deepEqual(
    codes.filter((code) => !isDefined(`errors.${code}`)),
    [],
  );
});
