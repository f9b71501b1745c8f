export interface DeviceLanguage {
  /** BCP 47 tags such as `hi-IN`, most preferred first. */
  listPreferredTags(): readonly string[];
  /** Declares the language of the app's text to screen readers. */
  declareLanguage(code: string): void;
}
