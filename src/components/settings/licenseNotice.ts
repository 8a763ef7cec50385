export type LicenseNotice = {
  name: string;
  author?: string;
  license: string;
  /** The copyright statement, credit or license text, in its original language. */
  text: string;
};
