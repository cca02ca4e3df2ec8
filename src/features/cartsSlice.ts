import {createSlice} from '@reduxjs/toolkit';

export const cartsSlice = createSlice({name: 'carts', initialState: {}, reducers: {}});
