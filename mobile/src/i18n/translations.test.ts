import { resolveLanguage } from './languages';
import { resources } from './translations';

function listPlaceholders(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...value.matchAll(/{{(\w+)}}/g)].map((match) => `${prefix}${key}: ${match[1]}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it.each(['nl', 'de'] as const)('uses the English placeholders in %s', (language) => {
  const expected = listPlaceholders(resources.en.translation).sort();

  expect(listPlaceholders(resources[language].translation).sort()).toEqual(expected);
});

describe('resolveLanguage', () => {
  it('selects the first supported device language', () => {
    expect(resolveLanguage('system', ['fr', 'de', 'en'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['fr', null])).toBe('en');
  });

  it('prefers an explicit choice to the device language', () => {
    expect(resolveLanguage('nl', ['de'])).toBe('nl');
  });
});
