import glyphMap from '../../../assets/fonts/salpat-icons.json';
import { ICON_NAMES } from './icon-names';

it('has a generated icon font with exactly the listed icons', () => {
  expect(Object.keys(glyphMap)).toEqual(ICON_NAMES);
});
