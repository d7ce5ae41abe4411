import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { listDays } from '@shopbell/shared/numbers/calendar';
import { boundsOf, dayIn, isDaytime } from './shop-time';

// Santiago, Havana and Beirut change their clocks at midnight, and Lord Howe by half an hour.
test.each([
  'UTC',
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Europe/Madrid',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('each day of a year in %s starts and ends when its clocks say', zone => {
  for (const day of listDays({ from: '2026-01-01', to: '2026-12-31' })) {
    const [start, end] = boundsOf(zone, { from: day, to: day });
    expect(start).toEqual(moment.tz(day, zone).toDate());
    expect([dayIn(zone, start), dayIn(zone, new Date(end - 1))]).toEqual([day, day]);
    const daytimeAt = time => isDaytime(zone, moment.tz(`${day} ${time}`, zone).toDate());
    expect(['08:59', '09:00', '20:59', '21:00'].map(daytimeAt)).toEqual([false, true, true, false]);
  }
});
