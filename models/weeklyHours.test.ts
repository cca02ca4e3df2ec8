import {createInstance} from 'i18next';
import {expect, test} from 'vitest';
import terms from './locales/en/terms.json';
import {replaceTimeRanges, WEEKDAYS} from './openingHours';
import {formatWeeklyHours} from './weeklyHours';

const t = await createInstance().init({lng: 'en', resources: {en: {translation: terms}}});

function formatHours(weekdays, ranges) {
  const labels = {closed: 'Closed', allDay: 'Open 24 hours'};
  return formatWeeklyHours(replaceTimeRanges([], weekdays, ranges), t, 'en', labels);
}

test('groups consecutive days with the same hours around a closed day', () => {
  const rows = formatHours([1, 2, 3, 5, 6, 0], [{opensAt: '00:00', closesAt: '00:00'}]);

  expect(rows).toEqual([
    {days: 'Mon – Wed', times: ['Open 24 hours']},
    {days: 'Thu', times: ['Closed']},
    {days: 'Fri – Sun', times: ['Open 24 hours']},
  ]);
});

test("lists a day's periods earliest first, on a 12-hour clock", () => {
  const [row] = formatHours(WEEKDAYS, [
    {opensAt: '16:30', closesAt: '00:00'},
    {opensAt: '09:00', closesAt: '12:00'},
  ]);

  // ICU versions differ in the space before "am".
  expect(row.times.map(time => time.replace(/\s/g, ' '))).toEqual([
    '9:00 am – 12:00 pm',
    '4:30 pm – 12:00 am',
  ]);
});
