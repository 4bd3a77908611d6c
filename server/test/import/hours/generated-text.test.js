import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS, parsedSchedule } from './text-arbitraries.js';

const schedules = fc.sample(parsedSchedule, PROPERTY_OPTIONS);

describe('schedules parsed from generated text', () => {
  it('include known and unknown hours', () => {
    const knownCount = schedules.filter(({ hours }) => hours.length > 0).length;
    expect(knownCount / schedules.length).toBeGreaterThan(0.2);
    expect(knownCount / schedules.length).toBeLessThan(0.8);
  });

  it('have at most 14 intervals, each between 00:00 and 29:59', () => {
    for (const intervals of schedules.flatMap(({ hours, holidayHours }) => [
      hours,
      holidayHours ?? [],
    ])) {
      expect(intervals.length).toBeLessThanOrEqual(14);
      for (const { open, close } of intervals) {
        expect(open).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        expect(close).toMatch(/^[0-2]\d:[0-5]\d$/);
        expect(open < close).toBe(true);
      }
    }
  });

  it('are sorted by day and time, without overlaps within a day', () => {
    for (const { hours } of schedules) {
      const keys = hours.flatMap(({ day, open, close }) => [
        `${day} ${open}`,
        `${day} ${close}`,
      ]);
      expect(keys).toEqual([...new Set(keys)].sort());
    }
  });

  it('have no entry on a closed weekday', () => {
    for (const { hours, closedDays } of schedules) {
      expect(
        hours.filter(({ day }) => closedDays.weekdays.includes(day)),
      ).toEqual([]);
    }
  });

  it('have notes that PostgreSQL can store', () => {
    for (const { hoursNote, closedDays } of schedules) {
      const notes = `${hoursNote} ${closedDays.note}`;
      expect(notes).not.toContain('\0');
      expect(notes.isWellFormed()).toBe(true);
    }
  });
});
