import type {RequestCodeInput, SignInResult, VerifyCodeInput} from '@gallihaat/models/auth';
import {api} from './api';

const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, RequestCodeInput>({
      query: data => ({method: 'POST', url: '/auth/otp/request', data, isPublic: true}),
    }),
    verifyCode: build.mutation<SignInResult, VerifyCodeInput>({
      query: data => ({method: 'POST', url: '/auth/otp/verify', data, isPublic: true}),
    }),
  }),
});

export const {useRequestCodeMutation, useVerifyCodeMutation} = sessionApi;
