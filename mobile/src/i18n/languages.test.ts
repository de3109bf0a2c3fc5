import { resolveLanguage } from './languages';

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
