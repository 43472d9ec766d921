import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.ts';
import { ACCEPTED_FILES, STORED_FILE_LIMIT, storeUpload } from '../../files/store-upload.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { deletePost, savePost } from './edit-posts.ts';
import { openPostImage, replacePostImage } from './post-images.ts';
import { getPost, listPosts } from './post-views.ts';
import { postInputSchema, postKindSchema, postSchema, postSummarySchema } from './schemas.ts';

const postParamsSchema = z.object({ postId: idSchema });

export const postRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/posts',
      operationId: 'listPosts',
      access: 'public',
      query: pageQuerySchema.extend({ kind: postKindSchema.optional() }),
      response: createPageSchema(postSummarySchema),
    },
    ({ context, query: { kind, ...pageQuery } }) =>
      listPosts(context, { ...pageQuery, status: 'published', kinds: kind && [kind] }),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/posts/{postId}',
      operationId: 'getPost',
      access: 'optional',
      params: postParamsSchema,
      response: postSchema,
    },
    ({ context, params, user }) => getPost(context, params.postId, user?.role),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/posts/{postId}/images/{imageKey}',
      operationId: 'getPostImage',
      access: 'public',
      params: postParamsSchema.extend({ imageKey: idSchema }),
      produces: ACCEPTED_FILES.image.mediaTypes,
    },
    ({ context, params, request }) => {
      // The image is public, so a page on another origin may show it.
      request.res?.set('Cross-Origin-Resource-Policy', 'cross-origin');
      return openPostImage(context, params);
    },
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/posts',
      operationId: 'listManagedPosts',
      access: 'admin',
      query: pageQuerySchema,
      response: createPageSchema(postSummarySchema),
    },
    ({ context, query }) => listPosts(context, query),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/posts/{postId}',
      operationId: 'savePost',
      access: 'admin',
      params: postParamsSchema,
      body: postInputSchema,
    },
    ({ context, user, params, body }) => savePost(context, { ...params, actorId: user.id }, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/admin/posts/{postId}',
      operationId: 'deletePost',
      access: 'admin',
      params: postParamsSchema,
    },
    ({ context, user, params }) => deletePost(context, { ...params, actorId: user.id }),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/posts/{postId}/image',
      operationId: 'uploadPostImage',
      access: 'admin',
      params: postParamsSchema,
      upload: STORED_FILE_LIMIT,
    },
    ({ context, params, file }) =>
      storeUpload(context, { file, accept: 'image' }, (transaction, image) =>
        replacePostImage(transaction, params.postId, image),
      ),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/admin/posts/{postId}/image',
      operationId: 'deletePostImage',
      access: 'admin',
      params: postParamsSchema,
    },
    ({ context, params }) =>
      runInTransaction(context, (transaction) =>
        replacePostImage(transaction, params.postId, null),
      ),
  ),
];
