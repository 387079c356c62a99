import { buildCustomer } from '@test/factories';

import type { CustomerFields } from './catalog';
import { createCustomerIndex, findLikelyDuplicates, searchCustomers } from './customer-index';

const SITA = buildCustomer({
  name: 'Sita Chaudhary',
  phone: '+977 984-5012345',
  memberNo: '214',
  ward: '5',
});
const RAM = buildCustomer({ name: 'राम महतो', phone: '९८१२३२१४००', memberNo: '००७' });
const ANITA = buildCustomer({ name: 'Anita Sitaula', memberNo: '1214' });
const INDEX = createCustomerIndex([RAM, SITA, ANITA]);

describe('searchCustomers', () => {
  it('lists everyone by name for a blank query', () => {
    expect(searchCustomers(INDEX, ' ')).toEqual([ANITA, SITA, RAM]);
  });

  it('field case 22: finds a phone saved as "+977 984-5…" by "९८४५"', () => {
    expect(searchCustomers(INDEX, '९८४५')).toEqual([SITA]);
  });

  it.each(['98123', '981-232 1400', '+977 9812', '9779812321400'])(
    'finds a phone saved in Devanagari digits by "%s"',
    (query) => {
      expect(searchCustomers(INDEX, query)).toEqual([RAM]);
    },
  );

  it('matches the words of a name in any order and letter case', () => {
    expect(searchCustomers(INDEX, 'CHAUD sita')).toEqual([SITA]);
  });

  it('puts names that start with the query first', () => {
    expect(searchCustomers(INDEX, 'sita')).toEqual([SITA, ANITA]);
  });

  it('puts the exact member number before partial numbers and phones', () => {
    expect(searchCustomers(INDEX, '२१४')).toEqual([SITA, ANITA, RAM]);
  });

  it.each(['7', '007', 'राम 7'])('ignores leading zeros of a member number in "%s"', (query) => {
    expect(searchCustomers(INDEX, query)).toEqual([RAM]);
  });

  it('matches nobody for punctuation alone', () => {
    expect(searchCustomers(INDEX, '+')).toEqual([]);
  });
});

describe('createCustomerIndex', () => {
  it('replaces the entry of an edited customer and reuses the others', () => {
    const renamed = { ...SITA, name: 'Aasha Chaudhary' };

    const index = createCustomerIndex([RAM, renamed, ANITA], INDEX);

    expect(searchCustomers(index, '')).toEqual([renamed, ANITA, RAM]);
    expect(index[1]).toBe(INDEX[0]);
  });
});

describe('findLikelyDuplicates', () => {
  it.each<[Partial<CustomerFields>, string[]]>([
    [{ memberNo: '२१४' }, ['memberNo']],
    [{ phone: '9845012345' }, ['phone']],
    [{ name: 'sita  chaudhary' }, ['name']],
    [{ name: 'Sita Chaudhary', ward: '6' }, []],
    [{ name: 'Sita Chaudhary', memberNo: '300' }, []],
    [{}, []],
  ])('gives for %j the causes %j', (fields, expectedCauses) => {
    const duplicates = findLikelyDuplicates(INDEX, buildCustomer({ name: 'Gita', ...fields }));

    expect(duplicates.map(({ cause }) => cause)).toEqual(expectedCauses);
  });
});
