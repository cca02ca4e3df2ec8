import {isAction, type Middleware} from '@reduxjs/toolkit';
import {cartsSlice} from './cartsSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import type {RootState} from './reduxStore';
import {selectIsSignedIn} from './sessionSlice';

const USER_DATA_SLICES = [cartsSlice, draftsSlice, outboxSlice];

function isUserDataAction(action: unknown): boolean {
  return isAction(action) && USER_DATA_SLICES.some(({name}) => action.type.startsWith(`${name}/`));
}

/** Work that finishes after sign-out, such as compressing a photo, must not reach the next user. */
export const ignoreSignedOutWrites: Middleware<object, RootState> =
  ({getState}) =>
  next =>
  action =>
    !selectIsSignedIn(getState()) && isUserDataAction(action) ? action : next(action);
