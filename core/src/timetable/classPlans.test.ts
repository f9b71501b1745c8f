import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysToDate } from '../common';
import { haveSameTeacher } from './clashes';
import { buildWeeklyPlan, findSuccessorSlot, isRemovedByHoliday, listClassPlans } from './classPlans';
import { buildDateRange, getMonthRange, getWeekRange } from './dateRanges';

const TIME_ZONE = 'Asia/Kolkata';
const WEEK = getWeekRange('2037-01-05');
const mondayEvening = { day: 1, start: '18:00', end: '19:00' };
const mondayMorning = { day: 1, start: '07:00', end: '08:00' };
const mondayPlan = buildWeeklyPlan('maths', { date: '2037-01-05', start: '18:00', end: '19:00' });

function listKeys(schedule, entries = [], range = WEEK, createdAt = new Date('2036-01-01')) {
  const batch = { _id: 'maths', schedule, createdAt };
  return listClassPlans([batch], entries, range, TIME_ZONE).map((plan) => plan.classKey);
}

test.each([
  ['2037-01-05', '2037-01-05', '2037-01-11'],
  ['2037-01-11', '2037-01-05', '2037-01-11'],
  ['2037-01-01', '2036-12-29', '2037-01-04'],
])('the week of %s runs from %s to %s', (date, firstDate, lastDate) => {
  expect(getWeekRange(date)).toEqual({ firstDate, lastDate });
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2036-02').lastDate).toBe('2036-02-29');
});

test('day 0 is Sunday', () => {
  expect(listKeys([{ ...mondayEvening, day: 0 }])).toEqual(['2037-01-11_1800']);
});

test('any seven days hold each weekly slot once', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(6)), fc.nat(700), (days, dayOffset) => {
      const schedule = days.map((day) => ({ ...mondayEvening, day }));
      const range = buildDateRange(addDaysToDate('2037-01-01', dayOffset), 7);
      expect(new Set(listKeys(schedule, [], range)).size).toBe(days.length);
    }),
  );
});

test('a batch has no classes before the day of its creation in the workspace time zone', () => {
  expect(listKeys([mondayEvening], [], WEEK, new Date('2037-01-05T19:00Z'))).toEqual([]);
});

test('a replaced schedule keeps the classes that started before the change', () => {
  const replacedAt = new Date('2037-01-06');
  const pastSchedule = { kind: 'pastSchedule', batchId: 'maths', schedule: [mondayEvening], replacedAt };
  expect(listKeys([mondayMorning], [pastSchedule], buildDateRange('2037-01-05', 14))).toEqual([
    '2037-01-05_1800',
    '2037-01-12_0700',
  ]);
});

test.each([
  ['a weekly class', {}, {}, true],
  ['a class placed before it was declared', { plannedAt: new Date('2036-11-01') }, {}, true],
  ['a class placed after it was declared', { plannedAt: new Date('2036-12-02') }, {}, false],
  ['a class with attendance', { attendance: { presentCount: 1 } }, {}, false],
  ["another batch's class", {}, { batchId: 'science' }, false],
  ['a class on the next day', {}, { lastDate: '2037-01-04' }, false],
])('whether a holiday removes %s', (_name, planFields, holidayFields, expected) => {
  const dates = { firstDate: '2037-01-01', lastDate: '2037-01-05', createdAt: new Date('2036-12-01') };
  const holiday = { batchId: null, ...dates, ...holidayFields };
  expect(isRemovedByHoliday({ ...mondayPlan, ...planFields }, [holiday])).toBe(expected);
});

test.each([
  ["the day's only slot changes", [mondayEvening], [mondayMorning], mondayMorning],
  ['a slot is added', [mondayEvening], [mondayMorning, mondayEvening], mondayEvening],
  ['one of two slots is removed', [mondayMorning, mondayEvening], [mondayMorning], undefined],
])('the successor of a slot when %s', (_name, previousSchedule, schedule, expected) => {
  expect(findSuccessorSlot(mondayPlan.time, previousSchedule, schedule)).toEqual(expected);
});

test.each([
  ['no teacher is assigned', [], true],
  ['one teacher has both', [{ batchIds: ['a', 'b'] }], true],
  ['each has its own teacher', [{ batchIds: ['a'] }, { batchIds: ['b'] }], false],
  ['only the first has a teacher', [{ batchIds: ['a'] }], false],
  ['only the second has a teacher', [{ batchIds: ['b'] }], false],
])('whether two batches share a teacher when %s', (_name, teachers, expected) => {
  expect(haveSameTeacher(teachers, 'a', 'b')).toBe(expected);
});
