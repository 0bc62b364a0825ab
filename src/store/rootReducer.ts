import {combineSlices} from '@reduxjs/toolkit';

import {marketApi} from '../api/marketApi';
import {settingsSlice} from './settingsSlice';
import {toastSlice} from './toastSlice';

export const rootReducer = combineSlices(marketApi, settingsSlice, toastSlice);
