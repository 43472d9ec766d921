import type { Context } from '../../context.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import type { StoredFile } from '../../files/store-upload.ts';
import type { FileResponse } from '../../http/route.ts';
import { enqueueJob } from '../../jobs/task.ts';

export async function replacePostImage(
  transaction: TransactionScope,
  postId: string,
  image: StoredFile | null,
): Promise<void> {
  const previous = await transaction.database
    .selectFrom('posts')
    .select('imageKey')
    .where('id', '=', postId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Post'));
  await transaction.database
    .updateTable('posts')
    .set({ imageKey: image?.key ?? null, imageMediaType: image?.mediaType ?? null })
    .where('id', '=', postId)
    .execute();
  if (previous.imageKey) {
    await enqueueJob(transaction, removeFilesTask, { keys: [previous.imageKey] });
  }
}

/** `imageKey` is random, so only a reader of the post knows the image's address. */
export async function openPostImage(
  context: Context,
  { postId, imageKey }: { postId: string; imageKey: string },
): Promise<FileResponse> {
  const post = await context.database
    .selectFrom('posts')
    .select('imageMediaType')
    .where('id', '=', postId)
    .where('imageKey', '=', imageKey)
    .executeTakeFirst();
  if (!post?.imageMediaType) {
    throw new NotFoundError('Image');
  }
  return {
    contentType: post.imageMediaType,
    content: await context.fileStorage.openStream(imageKey),
  };
}
