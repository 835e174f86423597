import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { blankForm, formOf, readForm, readTime } from './place-form';

const FORM = { ...blankForm(randomUUID(), 'Home'), pin: { lat: 44.27, lon: -87.62 } };

describe('readTime', () => {
  it.each([
    ['8:30', '08:30'],
    ['830', '08:30'],
    ['0830', '08:30'],
    ['22', '22:00'],
    [' 8.30 PM ', '20:30'],
    ['10pm', '22:00'],
    ['12:15 a.m.', '00:15'],
    ['12 pm', '12:00'],
    ['20h30', '20:30'],
  ])('reads "%s" as %s', (typed, time) => {
    expect(readTime(typed)).toBe(time);
  });

  it.each(['', 'soon', '25:00', '8:75', '8:3', '14 am'])('refuses "%s"', (typed) => {
    expect(readTime(typed)).toBeUndefined();
  });
});

describe('readForm', () => {
  it('asks for a pin', () => {
    expect(readForm({ ...FORM, pin: undefined }).errors).toEqual({
      pin: 'Search for the address, or tap the map.',
    });
  });

  it('refuses a note of 201 characters', () => {
    expect(readForm({ ...FORM, note: 'x'.repeat(201) }).errors.note).toBe(
      'Use up to 200 characters.',
    );
  });

  it('names each missing part of an arrive-by time', () => {
    const { errors } = readForm({ ...FORM, hasArriveBy: true, days: [] });

    expect(Object.keys(errors)).toEqual(['memberId', 'time', 'days']);
  });

  it('keeps the time zone of a time that someone else set', () => {
    const arriveBy = { memberId: randomUUID(), time: '08:30', days: [1], timeZone: 'Asia/Tokyo' };
    const place = { ...readForm(FORM).place, arriveBy };

    expect(readForm(formOf(place)).place).toEqual(place);
  });
});
