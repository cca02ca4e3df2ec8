import {z} from 'zod';
import {MAX_COMMENT_LENGTH, MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT} from './limits';
import {mediaUrlSchema} from './media';
import {createOfferSchema, offerSchema} from './offer';
import {idSchema, timestampSchema} from './primitives';
import {buildTextSchema} from './text';
import {withMessage} from './validation';

export const postParamsSchema = z.object({postId: idSchema});
export const commentParamsSchema = z.object({commentId: idSchema});

export const postTextSchema = buildTextSchema(0, MAX_POST_LENGTH);

/** With `groupId` the post goes to that group's feed, otherwise to the feed of `storeId`. */
export const createPostSchema = z
  .object({
    id: idSchema,
    text: postTextSchema,
    storeId: idSchema.nullable().default(null),
    groupId: idSchema.nullable().default(null),
    photoUrls: z.array(mediaUrlSchema).max(MAX_POST_PHOTO_COUNT).default([]),
    offer: createOfferSchema.nullable().default(null),
  })
  .refine(post => post.storeId !== null || post.groupId !== null, {path: ['storeId']})
  .refine(post => post.text !== '' || post.photoUrls.length > 0 || post.offer !== null, {
    path: ['text'],
    ...withMessage('required'),
  });
export type CreatePostInput = z.infer<typeof createPostSchema>;

const authoredContentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  /** The store's name when its owner writes for the store. */
  authorName: z.string(),
  text: z.string(),
  canDelete: z.boolean(),
  createdAt: timestampSchema,
});
/** The fields that posts and comments share. */
export type AuthoredContent = z.infer<typeof authoredContentSchema>;

export const postSchema = authoredContentSchema.extend({
  /** Also set on a group post that is published in a store's name. */
  storeId: idSchema.nullable(),
  groupId: idSchema.nullable(),
  photoUrls: z.array(mediaUrlSchema),
  offer: offerSchema.nullable(),
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;

export const createCommentSchema = z.object({
  id: idSchema,
  text: buildTextSchema(1, MAX_COMMENT_LENGTH),
});
export type CreateCommentInput = z.infer<typeof createCommentSchema>;

export const commentSchema = authoredContentSchema.extend({postId: idSchema});
export type PostComment = z.infer<typeof commentSchema>;
