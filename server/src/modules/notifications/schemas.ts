import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const topicSchema = z
  .enum(['batch', 'result', 'offer', 'general'])
  .meta({ id: 'NotificationTopic' });

export const notificationSchema = z
  .object({
    id: idSchema,
    topic: topicSchema,
    title: z.string(),
    body: z.string(),
    link: z.string(),
    readAt: instantSchema.nullable(),
    sentAt: instantSchema,
  })
  .meta({ id: 'InboxNotification' });

export const notificationSettingsSchema = z
  .object({
    notifyTopics: z.array(topicSchema).max(topicSchema.options.length).optional(),
    acceptsOffers: z.boolean().optional(),
  })
  .meta({ id: 'NotificationSettings' });

export type NotificationView = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
