import { Appearance } from 'react-native';
import { applyAppearance } from './appearance';

it.each([
  ['SYSTEM', 'unspecified'],
  ['LIGHT', 'light'],
  ['DARK', 'dark'],
])('maps %s to the colour scheme "%s"', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  applyAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
