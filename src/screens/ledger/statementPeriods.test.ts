import {getPeriodRange} from './statementPeriods';

test.each([
  ['thisMonth', '2027-03-10', '2027-03-01', '2027-03-10'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['last90Days', '2027-03-31', '2027-01-01', '2027-03-31'],
])('%s on %s is %s to %s', (period, today, startDate, endDate) => {
  expect(getPeriodRange(period, today)).toEqual({startDate, endDate});
});
