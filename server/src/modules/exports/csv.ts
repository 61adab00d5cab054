import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';

const sectionSchema = z.array(z.record(z.string(), z.unknown())).default([]);

/** One column per key of the section's rows, after `leadingColumns`, which an empty file has too. */
export function convertSectionToCsv(section: unknown, leadingColumns: string[]): string {
  const rows = sectionSchema.parse(section);
  const columns = [...new Set([...leadingColumns, ...rows.flatMap((row) => Object.keys(row))])];
  return stringify(rows, { header: true, columns, escape_formulas: true });
}
