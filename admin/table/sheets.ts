import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { escapeRegExp } from 'es-toolkit';
import { decode, encodingExists } from 'iconv-lite';
import Papa from 'papaparse';
import { refuse } from '@/admin/cli/output';
import { MINUTE } from '@/domain/local-time';
import { IMPORT_LIMITS, MEGABYTE } from './limits';

/** One way to see a file as rows: a workbook's sheet, or text split at one separator. The header shows which is right. */
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name?: string;
  description: string;
  encodingAssumed?: boolean;
  read(maxRows: number): { rows: string[][]; brokenQuoteAt?: number };
}

const SEPARATORS = { commas: ',', semicolons: ';', tabs: '\t', bars: '|' };
const UTF_16_MARKS = ['fffe', 'feff'];

function textSheets(bytes: Buffer, stated?: string): Sheet[] {
  // Only UTF encodings identify themselves. Excel's plain "CSV" is nearly always Windows-1252.
  const known = stated ?? (isUtf8(bytes) ? 'UTF-8' : UTF_16_MARKS.includes(bytes.toString('hex', 0, 2)) && 'UTF-16');
  const encoding = known || 'windows-1252';
  if (!encodingExists(encoding)) refuse(`Text in ${encoding} cannot be read. Save the list as CSV in UTF-8`);
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.slice(0, 4_000).split(/[^\P{C}\s]/u).length > 50) refuse('This is neither CSV nor an .xlsx workbook');

  return Object.entries(SEPARATORS).map(([separators, delimiter]) => ({
    description: `${encoding} text with ${separators}`,
    encodingAssumed: !known,
    read(preview) {
      // People type a space after the separator, which would hide the quote that follows it.
      const quoted = new RegExp(`(?:(^|${escapeRegExp(delimiter)}) *|(?<="))("[^"]*")`, 'gm');
      const tight = text.includes(' "') && text.includes(`${delimiter} `) ? text.replace(quoted, '$1$2') : text;
      const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n', preview, fastMode: false });
      return { rows: data, brokenQuoteAt: errors[0]?.row };
    },
  }));
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const stamp = new Date(Math.round(+value / MINUTE) * MINUTE).toISOString();
  // A time of day is stored as a moment on the workbook's day zero. Excel stores a typed 9:00 as it does 9am,
  // and a leading zero would claim that morning was meant.
  return value.getUTCFullYear() <= 1904 ? stamp.slice(11, 16).replace(/^0/, '') : stamp.slice(0, 10);
}

async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  const [{ unzipSync }, { default: readWorkbook }, { mergesIn, spreadMerges }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/node'),
    import('./merged-cells'),
  ]);
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > IMPORT_LIMITS.unpackedMegabytes * MEGABYTE) {
    refuse(`it unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB`);
  }
  const merges = mergesIn(bytes);
  return (await readWorkbook(bytes)).map(({ sheet, data }, index) => ({
    name: sheet,
    description: `the sheet “${sheet}”`,
    read: (maxRows) => ({
      rows: spreadMerges(
        data.slice(0, maxRows).map((row) => row.map(cellText)),
        merges[index],
      ),
    }),
  }));
}

const SIGNATURES = { zip: '504b0304', oldOffice: 'd0cf11e0' };

export async function readSheets(file: string, encoding?: string): Promise<Sheet[]> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) refuse(`There is no file at ${file}`);
  if (found.size > IMPORT_LIMITS.megabytes * MEGABYTE) {
    refuse(`The file is over the limit of ${IMPORT_LIMITS.megabytes} MB. Split it, or remove columns`);
  }
  const bytes = await readFile(file);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === SIGNATURES.oldOffice) refuse('This is an .xls or a locked workbook. Save it as .xlsx or CSV');
  if (signature !== SIGNATURES.zip) return textSheets(bytes, encoding);
  return workbookSheets(bytes).catch(({ message }: Error) =>
    refuse(`This cannot be read as an .xlsx workbook (${message}). Save the list as CSV`),
  );
}
