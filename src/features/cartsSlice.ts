import type {CreateOrderInput} from '@gallihaat/models/checkout';
import {getLineKey, type Quote} from '@gallihaat/models/quote';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CartLine} from './cartLines';
import type {RootState} from './reduxStore';
import {sessionEnded} from './sessionSlice';

/** A checkout request whose outcome is not known yet. */
export interface PendingOrder {
  input: CreateOrderInput;
  /** What the buyer saw when placing the order. */
  quote: Quote;
  /** When it was last sent, in milliseconds on the device's clock. */
  sentAt: number;
}

export interface Cart {
  lines: CartLine[];
  pendingOrder: PendingOrder | null;
}

/** Keyed by store id. An empty cart has no entry. */
type CartsState = Record<string, Cart>;

type OrderReference = Pick<CreateOrderInput, 'id' | 'storeId'>;

const EMPTY_CART: Cart = {lines: [], pendingOrder: null};
const initialState: CartsState = {};

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    cartEdited: (state, action: PayloadAction<{storeId: string; lines: CartLine[]}>) => {
      const {storeId, lines} = action.payload;
      if (state[storeId]?.pendingOrder) {
        return;
      }
      if (lines.length === 0) {
        delete state[storeId];
      } else {
        state[storeId] = {lines, pendingOrder: null};
      }
    },
    orderSent: (state, action: PayloadAction<PendingOrder>) => {
      const cart = state[action.payload.input.storeId];
      if (cart) {
        cart.pendingOrder = action.payload;
      }
    },
    orderPlaced: (state, {payload: {id, storeId}}: PayloadAction<OrderReference>) => {
      if (state[storeId]?.pendingOrder?.input.id === id) {
        delete state[storeId];
      }
    },
    orderRefused: (state, {payload: {id, storeId}}: PayloadAction<OrderReference>) => {
      const cart = state[storeId];
      if (cart?.pendingOrder?.input.id === id) {
        cart.pendingOrder = null;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {cartEdited, orderSent, orderPlaced, orderRefused} = cartsSlice.actions;

export function selectCart(state: RootState, storeId: string): Cart {
  return state.carts[storeId] ?? EMPTY_CART;
}

export function selectPendingOrders(state: RootState): PendingOrder[] {
  return Object.values(state.carts).flatMap(cart => cart.pendingOrder ?? []);
}

export function selectCartLine(
  state: RootState,
  storeId: string,
  lineKey: string,
): CartLine | undefined {
  return selectCart(state, storeId).lines.find(line => getLineKey(line) === lineKey);
}
