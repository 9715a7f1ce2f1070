import { buildDoNotKnockAddress, buildKnock } from '../../test/factories';
import { buildReturnRoute, listReturnStreets, suggestDayPart } from './returnVisits';

function listAddressesByStreet(addresses, doNotKnockAddresses = []) {
  const knocks = addresses.map((address) => buildKnock({ address }));
  return listReturnStreets(knocks, doNotKnockAddresses).map(({ visits }) =>
    visits.map((visit) => visit.address),
  );
}

describe('listReturnStreets', () => {
  it('groups doors by street and city', () => {
    const addresses = ['2 Oak St, Mesa', '4 Elm St', '6 Oak Street', '2 Oak St, Tempe'];

    expect(listAddressesByStreet(addresses)).toEqual([
      ['2 Oak St, Mesa', '6 Oak Street'],
      ['4 Elm St'],
      ['2 Oak St, Tempe'],
    ]);
  });

  it('orders doors up the even side and down the odd side', () => {
    expect(listAddressesByStreet(['9 Oak St', '10 Oak St', '11 Oak St', '8 Oak St'])).toEqual([
      ['8 Oak St', '10 Oak St', '11 Oak St', '9 Oak St'],
    ]);
  });

  it('omits a do-not-knock door', () => {
    const record = buildDoNotKnockAddress({ address: '2 Oak Street' });

    expect(listAddressesByStreet(['2 Oak St', '4 Oak St'], [record])).toEqual([['4 Oak St']]);
  });

  it.each([
    [['not_home', 'not_home'], [2]],
    [['maybe', 'not_home'], []],
    [['not_home', 'maybe', 'not_home'], [1]],
  ])('counts attempts since the last answer in %j', (interests, expectedCounts) => {
    const knocks = interests.map((interest) => buildKnock({ interest }));

    const streets = listReturnStreets(knocks, []);

    expect(streets.map(({ visits }) => visits[0].attemptTimes.length)).toEqual(expectedCounts);
  });
});

describe('suggestDayPart', () => {
  it.each([
    [['11:59'], 'evening'],
    [['17:00'], 'afternoon'],
    [['12:00', '19:00'], 'morning'],
    [['09:00', '16:59', '19:00'], null],
  ])('follows attempts at %j with %j', (times, expected) => {
    expect(suggestDayPart(times.map((time) => `2027-01-08T${time}:00-07:00`))).toBe(expected);
  });
});

describe('buildReturnRoute', () => {
  it.each([
    [0, ['a', 'b', 'c']],
    [1, ['b', 'c', 'a']],
    [2, ['c', 'b', 'a']],
  ])('visits every door from index %d', (startIndex, expected) => {
    const visits = ['a', 'b', 'c'].map((address) => ({ address }));

    expect(buildReturnRoute(visits, startIndex)).toEqual(expected);
  });
});
