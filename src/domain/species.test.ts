import { getSpeciesName } from './species';

describe('getSpeciesName', () => {
  it('translates a listed species from either language', () => {
    expect(getSpeciesName('sal', 'ne')).toBe('साल');
    expect(getSpeciesName('सिसौ', 'en')).toBe('Sissoo');
  });

  it('keeps a species that is not listed', () => {
    expect(getSpeciesName('Mango', 'ne')).toBe('Mango');
  });
});
