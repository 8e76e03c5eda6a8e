import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from './createI18n';
import { en } from './en';
import { fr } from './fr';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const NAMESPACES = Object.keys(en);
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Maps each key to its placeholders. Plural forms that one language can do without are skipped. */
function mapPlaceholders(messages) {
  const entries = listEntries(messages)
    .filter(([key]) => !/_(zero|many)$/.test(key))
    .map(([key, text]) => {
      const names = listCaptures(text, /{{\s*(\w+)/g).filter(
        (name) => name !== 'count' || !key.endsWith('_one'),
      );
      return [key, [...new Set(names)].sort()];
    });
  return Object.fromEntries(entries);
}

function listQualifiedKeys() {
  return NAMESPACES.flatMap((namespace) =>
    listEntries(en[namespace]).map(([key]) => `${namespace}:${key.replace(PLURAL_SUFFIX, '')}`),
  );
}

/** A file that names no namespace may receive `t` from any, so any namespace can hold its keys. */
function findUnknownKeys(source, knownKeys) {
  const declaredNamespaces = listCaptures(source, /(?:useTranslation\(|\bns: )([^)}]*)/g).flatMap(
    (text) => listCaptures(text, /'(\w+)'/g),
  );
  const hasNamespace = declaredNamespaces.length > 0 || source.includes('useTranslation()');
  const namespaces = hasNamespace ? [...declaredNamespaces, 'common'] : NAMESPACES;
  return listCaptures(source, /\bt\(\s*'([^']+)'/g).filter(
    (key) =>
      !knownKeys.has(key) && !namespaces.some((namespace) => knownKeys.has(`${namespace}:${key}`)),
  );
}

test.each(NAMESPACES)(
  '%s has the same keys and placeholders in English and French',
  (namespace) => {
    expect(mapPlaceholders(fr[namespace])).toEqual(mapPlaceholders(en[namespace]));
  },
);

test('every literal key in the source has a translation', () => {
  const knownKeys = new Set(listQualifiedKeys());
  const unknownKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
      return findUnknownKeys(source, knownKeys).map((key) => `${file}: ${key}`);
    });

  expect(unknownKeys).toEqual([]);
});

test('a key of another namespace is reported as unknown', () => {
  const source = "const { t } = useTranslation('stock'); t('title'); t('actions.save');";

  expect(findUnknownKeys(source, new Set(['sales:title', 'common:actions.save']))).toEqual([
    'title',
  ]);
});

test('a namespace falls back to common', () => {
  expect(createI18n('fr').t('actions.save', { ns: 'stock' })).toBe('Enregistrer');
});

test('an unsupported language gives English', () => {
  expect(createI18n('de').resolvedLanguage).toBe('en');
});

test('interpolated text is not HTML-escaped', () => {
  expect(createI18n('en').t('states.noResults', { query: "R&B's" })).toContain("R&B's");
});
