export interface Authenticator {
  /** False when the device has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Resolves to true when the user passed Face ID, fingerprint or the passcode. Never rejects. */
  authenticate(): Promise<boolean>;
  /** Hides the app in the app switcher; on Android it also blocks screenshots. Never rejects. */
  setScreenProtection(isEnabled: boolean): Promise<void>;
}
