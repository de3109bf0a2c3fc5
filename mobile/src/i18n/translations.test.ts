import { i18n } from './i18n';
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

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [0, 1, 2].map((count) => i18n.t('visitors.count', { count, lng: 'de' }));

  pluralRules.mockRestore();
  expect(texts).toEqual(['0 Gäste', '1 Gast', '2 Gäste']);
});
