import {z} from 'zod';
import {phoneSchema} from './phone';
import {convertToLatinDigits} from './text';
import {userSchema} from './user';
import {withMessage} from './validation';

export const ONE_TIME_CODE_LENGTH = 6;
export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const oneTimeCodeSchema = z
  .string()
  .overwrite(text => convertToLatinDigits(text).replace(/\s/g, ''))
  .regex(/^\d{6}$/, withMessage('invalidOneTimeCode'));

export const requestCodeSchema = z.object({phone: phoneSchema});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const verifyCodeSchema = z.object({phone: phoneSchema, code: oneTimeCodeSchema});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

export const refreshTokenBodySchema = z.object({refreshToken: z.string().min(1).max(200)});

export const sessionTokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const signInResultSchema = sessionTokensSchema.extend({user: userSchema});
export type SignInResult = z.infer<typeof signInResultSchema>;
