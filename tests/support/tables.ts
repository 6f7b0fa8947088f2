import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';

const FOLDER = path.join(tmpdir(), `roofward-${randomUUID()}`);

/** A path that nothing is at yet. */
export function scratchPath(ending = '') {
  mkdirSync(FOLDER, { recursive: true });
  return path.join(FOLDER, randomUUID() + ending);
}

export const clearScratch = () => rmSync(FOLDER, { recursive: true, force: true });

export function fileOf(content: string | Uint8Array, ending = '.csv') {
  const file = scratchPath(ending);
  writeFileSync(file, content);
  return file;
}

export const csvOf = (rows: unknown[][], options = {}) => Papa.unparse(rows, { newline: '\n', ...options });

export const workbookOf = (sheets: Record<string, unknown[][]>) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
