import { searchLeads } from './leadSearch';

const LEADS = [
  { name: 'José O’Brien', address: '418 Juniper Ct, Gilbert', phone: '+14805550117' },
  { name: 'Tom Okafor', address: '92 W Alder Lane', phone: null },
  { name: 'Walter Hsu', address: '3050 Mesquite St #4', phone: '+16025550142' },
];

describe('searchLeads', () => {
  it.each([
    ['jose', ['José O’Brien']],
    ["o'brien", ['José O’Brien']],
    ['gilbert JUNIPER', ['José O’Brien']],
    ['418 Juniper Court', ['José O’Brien']],
    ['alder ln', ['Tom Okafor']],
    ['west', ['Tom Okafor']],
    ['(480) 555-0117', ['José O’Brien']],
    ['602.555', ['Walter Hsu']],
    ['walter 0142', ['Walter Hsu']],
    ['555', ['José O’Brien', 'Walter Hsu']],
    ['tom juniper', []],
    ['null', []],
    ['*', []],
  ])('filters by %j', (query, expectedNames) => {
    expect(searchLeads(LEADS, query).map((lead) => lead.name)).toEqual(expectedNames);
  });

  it('returns the same array for a blank query', () => {
    expect(searchLeads(LEADS, '  ')).toBe(LEADS);
  });
});
