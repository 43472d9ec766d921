import { z } from 'zod';
import { batchSchema } from '../catalogue/schemas.ts';
import { postSummarySchema } from '../posts/schemas.ts';

const actionItemSchema = z
  .object({
    id: z.string(),
    badge: z.object({ label: z.string(), tone: z.enum(['info', 'warning', 'error']) }),
    title: z.string(),
    reason: z.string(),
    buttonLabel: z.string(),
    link: z.string().meta({ description: 'An in-app route.' }),
  })
  .meta({ id: 'ActionItem' });

export const homeSchema = z
  .object({
    upcomingBatches: z.array(batchSchema),
    actionItems: z.array(actionItemSchema),
    latestPosts: z.array(postSummarySchema),
    offers: z.array(postSummarySchema).meta({ description: 'The newest current offer, if any.' }),
    unreadCount: z.int(),
  })
  .meta({ id: 'Home' });

export const adminHomeSchema = z
  .object({
    documentCount: z.int(),
    refundCount: z.int(),
    deletionRequestCount: z.int(),
    overdueBalanceCount: z.int(),
    setupItems: z.array(actionItemSchema),
  })
  .meta({ id: 'AdminHome' });

export type ActionItem = z.infer<typeof actionItemSchema>;
export type Home = z.infer<typeof homeSchema>;
export type AdminHome = z.infer<typeof adminHomeSchema>;
