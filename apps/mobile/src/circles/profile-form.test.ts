import { describe, expect, it } from 'vitest';
import { readForm } from './profile-form';

const FORM = { name: 'Ada', color: 'sky', phone: '', day: '' };

describe('readForm', () => {
  it('needs neither a phone number nor a birthday', () => {
    expect(readForm(FORM).profile).toEqual({ name: 'Ada', color: 'sky' });
  });

  it.each(['(920) 555-0141', '+44 (0)20 7946 0000', '\u202a+1 920‑555‑0141\u202c'])(
    'takes the number %s',
    (phone) => {
      expect(readForm({ ...FORM, phone }).errors).toEqual({});
    },
  );

  it('takes 29 February', () => {
    expect(readForm({ ...FORM, month: 2, day: ' 29' }).profile.birthday).toEqual({
      month: 2,
      day: 29,
    });
  });

  it('refuses 31 April', () => {
    expect(readForm({ ...FORM, month: 4, day: '31' }).errors).toEqual({
      birthday: 'That month has no such day.',
    });
  });

  it('asks for the month when only a day is given', () => {
    expect(readForm({ ...FORM, day: '3' }).errors).toEqual({ birthday: 'Choose a month too.' });
  });
});
