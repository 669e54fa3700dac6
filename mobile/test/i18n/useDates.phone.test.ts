import { renderHook } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';
import { useDates } from '@/i18n/useDates';

const at = (text) => new Date(text).getTime();
const now = at('2027-01-07T15:00');
const times = [
  '2027-01-07T15:02',
  '2027-01-07T14:58',
  '2027-01-07T13:30',
  '2027-01-07T09:00',
  '2027-01-06T23:00',
  '2027-01-04T10:00',
  '2026-12-30T10:00',
].map(at);

test.each([
  [
    'en',
    'Just now|2 min ago|1 hour ago|6 hours ago|Yesterday|4 Jan|30 Dec 2026',
    '7 Jan, 15:00',
  ],
  [
    'ko',
    '방금 전|2분 전|1시간 전|6시간 전|어제|1월 4일|2026년 12월 30일',
    '1월 7일 오후 3:00',
  ],
])('dates in %s', async (language, ago, full) => {
  await i18n.changeLanguage(language);
  const dates = renderHook(useDates).result.current;
  expect(times.map((time) => dates.ago(time, now)).join('|')).toBe(ago);
  expect(dates.dayAndTime(now, now)).toBe(full);
});
