import { parseSettings } from './settings';

it('trusts no proxy and allows no origin by default', () => {
  expect(parseSettings({})).toMatchObject({ PORT: 8787, TRUST_PROXY: [], CORS_ORIGINS: [] });
});

it('ignores spaces in a list', () => {
  const settings = parseSettings({ TRUST_PROXY: ' 10.0.0.0/8 , loopback,' });

  expect(settings.TRUST_PROXY).toEqual(['10.0.0.0/8', 'loopback']);
});

it.each(['many', '0', '1.5'])('names the variable that has the invalid value %s', value => {
  expect(() => parseSettings({ RATE_LIMIT_PER_MINUTE: value })).toThrow('RATE_LIMIT_PER_MINUTE');
});
