import { render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { injectNativeStyles, nativeStyles } from '../../test/support/nativeStyles';
import { Typography } from '../components/Typography';
import palettes from './palettes.json';

beforeAll(injectNativeStyles);

it.each(['light', 'dark'])('resolves the %s theme in the phone style runtime', scheme => {
  colorScheme.set(scheme);

  render(
    <Typography variant="display" color="primary">
      Home
    </Typography>,
  );

  expect(screen.getByText('Home')).toHaveStyle({
    color: palettes[scheme].primary.toLowerCase(),
    fontFamily: 'Fraunces-SemiBold',
    fontSize: 32,
    lineHeight: 38,
  });
});

it('compiles every class without an unsupported property or value', () => {
  const unsupportedRules = Object.entries(nativeStyles.rules).filter(
    ([, rule]) => rule.warnings?.length,
  );

  expect(unsupportedRules.map(([className]) => className)).toEqual([]);
});
