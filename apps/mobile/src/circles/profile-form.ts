import { Profile, type MemberColor } from './profile';

/** A profile as it is typed. */
export interface ProfileForm {
  name: string;
  color: MemberColor;
  phone: string;
  month?: number;
  day: string;
}

export type ProfileErrors = Partial<Record<keyof Profile, string>>;

export function formOf({ name, color, phone = '', birthday }: Profile): ProfileForm {
  return { name, color, phone, month: birthday?.month, day: String(birthday?.day ?? '') };
}

export function readForm(form: ProfileForm): { profile?: Profile; errors: ProfileErrors } {
  const { name, color, phone, month, day } = form;
  const hasBirthday = month !== undefined || day.trim() !== '';
  const { data: profile, error } = Profile.safeParse({
    name,
    color,
    // Numbers copied from Contacts come wrapped in invisible direction marks.
    phone: phone.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim() || undefined,
    birthday: hasBirthday ? { month, day: Number(day) } : undefined,
  });
  const problems = error?.issues.map(({ path, message }) => [path[0], message]) ?? [];
  return { profile, errors: Object.fromEntries(problems) };
}
