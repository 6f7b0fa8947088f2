import Papa from 'papaparse';
import type { Figure } from './figures';

// Papa's own pattern lets a formula through if it holds a line break.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

export const toCsv = (month: string, figures: Figure[]) =>
  Papa.unparse(
    {
      fields: ['Month', 'Measure', 'Shelter or service', 'Value'],
      data: figures.map(({ measure, of, value }) => [month, measure, of, value]),
    },
    { escapeFormulae: FORMULA, newline: '\n' },
  );
