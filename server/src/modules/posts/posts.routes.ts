import {groupParamsSchema} from '@gallihaat/models/group';
import {offerParamsSchema, offerSchema} from '@gallihaat/models/offer';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {
  commentParamsSchema,
  commentSchema,
  createCommentSchema,
  createPostSchema,
  postParamsSchema,
  postSchema,
} from '@gallihaat/models/post';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {endOwnOffer} from '../offers/offerLifecycle.service';
import {createComment, deleteComment, listComments} from './comments.service';
import {getPost, listGroupPosts, listStorePosts} from './feeds.service';
import {createPost} from './postCreation.service';
import {deletePost} from './postDeletion.service';

export function registerPostRoutes(app: HttpApp, context: ServiceContext): void {
  const {database} = context;
  const feedSchema = {querystring: pageQuerySchema, response: {200: buildPageSchema(postSchema)}};

  app.get(
    '/stores/:storeId/posts',
    {schema: {params: storeParamsSchema, ...feedSchema}},
    ({userId, params, query}) => listStorePosts(context, userId, params.storeId, query),
  );

  app.get(
    '/groups/:groupId/posts',
    {schema: {params: groupParamsSchema, ...feedSchema}},
    ({userId, params, query}) => listGroupPosts(context, userId, params.groupId, query),
  );

  app.post(
    '/posts',
    {schema: {body: createPostSchema, response: {201: postSchema}}},
    async ({userId, body}, reply) => reply.code(201).send(await createPost(context, userId, body)),
  );

  app.get(
    '/posts/:postId',
    {schema: {params: postParamsSchema, response: {200: postSchema}}},
    request => getPost(context, request.userId, request.params.postId),
  );

  app.delete(
    '/posts/:postId',
    {schema: {params: postParamsSchema, response: {204: emptyResponseSchema}}},
    async (request, reply) => {
      await deletePost(context, request.userId, request.params.postId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/offers/:offerId/end',
    {schema: {params: offerParamsSchema, response: {200: offerSchema}}},
    request => endOwnOffer(context, request.userId, request.params.offerId),
  );

  app.get(
    '/posts/:postId/comments',
    {
      schema: {
        params: postParamsSchema,
        querystring: pageQuerySchema,
        response: {200: buildPageSchema(commentSchema)},
      },
    },
    ({userId, params, query}) => listComments(database, userId, params.postId, query),
  );

  app.post(
    '/posts/:postId/comments',
    {schema: {params: postParamsSchema, body: createCommentSchema, response: {201: commentSchema}}},
    async ({userId, params, body}, reply) =>
      reply.code(201).send(await createComment(context, userId, params.postId, body)),
  );

  app.delete(
    '/comments/:commentId',
    {schema: {params: commentParamsSchema, response: {204: emptyResponseSchema}}},
    async (request, reply) => {
      await deleteComment(database, request.userId, request.params.commentId);
      return reply.code(204).send();
    },
  );
}
