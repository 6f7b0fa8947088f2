export const IMPORT_LIMITS = {
  megabytes: 20,
  /** A workbook is a zip file, and can hold far more than its size shows. */
  unpackedMegabytes: 200,
  rows: 100_000,
  columns: 1_000,
  /** How far down the header may be. */
  headerRow: 50,
  /** An import is one commit, which Firestore caps at 10 MiB. */
  items: 2_500,
  options: 50,
  cellCharacters: 12_000,
} as const;

export const MEGABYTE = 1_000_000;
