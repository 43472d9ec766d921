import { z } from 'zod';

export const importKindSchema = z.enum(['courses', 'batches']).meta({ id: 'CatalogueImportKind' });

export const importModeSchema = z.enum(['preview', 'save']);

const rowPreviewSchema = z.object({
  rowNumber: z.int(),
  action: z.enum(['create', 'update', 'skip']),
  title: z.string(),
  detail: z.string(),
});

const rowErrorSchema = z.object({ rowNumber: z.int(), message: z.string() });

export const importResultSchema = z
  .object({
    isSaved: z.boolean(),
    rows: z.array(rowPreviewSchema),
    errors: z.array(rowErrorSchema),
  })
  .meta({ id: 'CatalogueImportResult' });

export type ImportMode = z.infer<typeof importModeSchema>;
export type RowPreview = z.infer<typeof rowPreviewSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
