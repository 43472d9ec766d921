import { z } from 'zod';
import type { CourseCategory } from '../../database/generated/tables.ts';
import {
  allowEmptyCell,
  booleanCellSchema,
  createCellSchema,
  listCellSchema,
  wholeNumberCellSchema,
} from '../../spreadsheets/cell-schemas.ts';
import { courseCodeSchema, MAX_RELATED_COURSES } from '../catalogue/course-input.ts';
import { categorySchema } from '../catalogue/schemas.ts';
import type { ImportColumns } from './run-import.ts';

export const COURSE_COLUMNS: ImportColumns = {
  code: { headings: ['Code', 'Course code'], isRequired: true, example: 'AFF' },
  name: { headings: ['Name', 'Course name'], isRequired: true, example: 'Advanced Fire Fighting' },
  category: { headings: ['Category', 'Group'], isRequired: true, example: 'Advanced' },
  durationDays: { headings: ['Duration days', 'Duration', 'Days'], isRequired: true, example: '5' },
  stcwReference: { headings: ['STCW reference'], example: 'Reg. VI/3' },
  validityYears: { headings: ['Validity years', 'Validity'], example: '5' },
  prerequisiteCodes: { headings: ['Prerequisite codes', 'Prerequisites'], example: 'BST, STSDSD' },
  refresherCodes: { headings: ['Refresher codes', 'Refreshers'], example: 'RAFF' },
  requiredDocTypes: {
    headings: ['Required documents', 'Documents'],
    example: 'Passport, CDC, BST certificate',
  },
  eligibility: { headings: ['Eligibility'], example: 'Six months at sea.' },
  description: { headings: ['Description'], example: 'Lead fire parties on board.' },
  active: { headings: ['Listed', 'Active'], example: 'Yes' },
};

// Also accepts the app's labels, such as "Basic STCW" and "Refresher and revalidation".
function parseCategory(text: string): CourseCategory | undefined {
  const name = text
    .toLowerCase()
    .replace(/\s+stcw$/, '')
    .replace(/^(refresher.*)?revalidation$/, 'refresher');
  return categorySchema.safeParse(name).data;
}

const codesCellSchema = listCellSchema.pipe(
  z.array(courseCodeSchema).max(MAX_RELATED_COURSES, `List at most ${MAX_RELATED_COURSES} courses`),
);

/** Converts the cells' text. `courseInputSchema` then applies the rules that the editor has. */
export const courseCellsSchema = z.object({
  code: courseCodeSchema,
  name: z.string().overwrite((name) => name.replace(/\s+/g, ' ')),
  category: createCellSchema(parseCategory, `Write one of: ${categorySchema.options.join(', ')}.`),
  durationDays: wholeNumberCellSchema,
  stcwReference: allowEmptyCell(z.string()).optional(),
  validityYears: allowEmptyCell(wholeNumberCellSchema).optional(),
  prerequisiteCodes: codesCellSchema.optional(),
  refresherCodes: codesCellSchema.optional(),
  requiredDocTypes: listCellSchema.optional(),
  eligibility: z.string().optional(),
  description: z.string().optional(),
  active: allowEmptyCell(booleanCellSchema).optional(),
});
