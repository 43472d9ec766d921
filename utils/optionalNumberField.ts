import { z } from 'zod';
import { optionalTextSchema, wholeNumberSchema } from './fieldSchemas';

export const optionalWholeNumberSchema = optionalTextSchema.pipe(z.optional(wholeNumberSchema));
