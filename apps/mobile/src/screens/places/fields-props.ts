import type { PlaceErrors, PlaceForm } from '../../places/place-form';

/** What each part of the place editor is given. */
export interface FieldsProps {
  form: PlaceForm;
  errors: PlaceErrors;
  onChange(fields: Partial<PlaceForm>): void;
}
