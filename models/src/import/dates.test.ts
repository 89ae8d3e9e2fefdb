import { expect, it } from 'vitest';
import { getElapsedMin, parseDateTime } from './dates';

it.each([
  '2025-12-06T20:27:59',
  '2025-12-06T20:27:00Z',
  '2025-12-06T20:27:00.000-00:04',
  '20251206T202700',
  '2025/12/6 20:27',
  '06. Dec 2025 20:27',
  '6-Dec-25 20:27',
  'Saturday, December 6th, 2025 8:27 PM',
  '2025. 12. 6. 오후 8:27',
  '2025년 12월 6일 (토) 20시 27분',
  '2025年12月6日 午後8:27',
  '２０２５－１２－０６ 下午8点27分',
  '25年12月6号 周六 20:27',
  '45997.852083',
])('"%s" is 6 December at 20:27', text => {
  expect(parseDateTime(text)).toBe('2025-12-06T20:27');
});

it.each([
  ['12:10 AM', '00:10'],
  ['12:10 PM', '12:10'],
  ['9 am', '09:00'],
  ['0930', '09:30'],
  ['9h30', '09:30'],
  ['下午2点半', '14:30'],
  ['中午11:40', '11:40'],
  ['中午12:30', '12:30'],
  ['0.45', '10:48'],
  ['', '00:00'],
])('the time "%s" is %s', (text, expectedTime) => {
  expect(parseDateTime('2025-12-06', text)).toBe(`2025-12-06T${expectedTime}`);
});

it.each([
  '2025-02-30',
  '2025-12-06 25:00',
  '03/04/2025',
  '6 Dec 20:27',
  'Total',
])('"%s" is unreadable', text => {
  expect(parseDateTime(text)).toBe('');
});

it.each([
  ['23:40', '00:12'],
  ['12:40', '1:12'],
])('from %s to %s is 32 minutes', (startText, endText) => {
  expect(getElapsedMin(startText, endText)).toBe(32);
});
