import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { XLSX_MEDIA_TYPE } from '../../spreadsheets/write-spreadsheet.ts';
import { batchImporter } from './batch-importer.ts';
import { courseImporter } from './course-importer.ts';
import { runImport, type Importer } from './run-import.ts';
import { importKindSchema, importModeSchema, importResultSchema } from './schemas.ts';
import { writeTemplate } from './template.ts';

const IMPORTERS: Record<z.infer<typeof importKindSchema>, Importer<unknown>> = {
  courses: courseImporter,
  batches: batchImporter,
};

const importParamsSchema = z.object({ kind: importKindSchema });

export const importRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/imports/{kind}/template',
      operationId: 'getCatalogueTemplate',
      access: 'admin',
      params: importParamsSchema,
      produces: [XLSX_MEDIA_TYPE],
    },
    ({ params }) => writeTemplate(IMPORTERS[params.kind]),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/imports/{kind}',
      operationId: 'importCatalogue',
      access: 'admin',
      params: importParamsSchema,
      upload: { maxMegabytes: 2 },
      body: z.object({ mode: importModeSchema }),
      response: importResultSchema,
    },
    async ({ context, user, params, body, file }) =>
      runImport(context, IMPORTERS[params.kind], {
        bytes: await readFile(file.path),
        actorId: user.id,
        mode: body.mode,
      }),
  ),
];
