/** No system tells an app what is done in other apps, or by whom. */
export interface PhoneUse {
  /** Whether the phone is awake and unlocked. */
  isInUse(): Promise<boolean>;
}
