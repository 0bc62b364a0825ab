import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {EMPTY_PORTFOLIO} from '../../domain/portfolio/holdings';
import type {Portfolio} from '../../domain/portfolio/types';
import type {LoadResult} from '../persistence/documentStore';

/** Unless it is `ready`, `selectPortfolio` is empty, whatever the files contain. */
type PortfolioStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

interface PortfolioState {
  status: PortfolioStatus;
  data: Portfolio;
  /** True when the newest file was invalid and the previous generation loaded. */
  isRecovered: boolean;
}

const initialState: PortfolioState = {
  status: 'loading',
  data: EMPTY_PORTFOLIO,
  isRecovered: false,
};

export const portfolioSlice = createSlice({
  name: 'portfolio',
  initialState,
  reducers: {
    portfolioLoaded: (
      _state,
      {payload: {status, data}}: PayloadAction<LoadResult<Portfolio>>,
    ): PortfolioState => ({
      status:
        status === 'unreadable' || status === 'newerVersion' ? status : 'ready',
      data: data ?? EMPTY_PORTFOLIO,
      isRecovered: status === 'recovered',
    }),
    portfolioStored: (
      _state,
      action: PayloadAction<Portfolio>,
    ): PortfolioState => ({
      status: 'ready',
      data: action.payload,
      isRecovered: false,
    }),
  },
  selectors: {
    selectPortfolio: state => state.data,
    selectPortfolioStatus: state => state.status,
    selectIsPortfolioRecovered: state => state.isRecovered,
  },
});

export const {portfolioLoaded, portfolioStored} = portfolioSlice.actions;
export const {
  selectPortfolio,
  selectPortfolioStatus,
  selectIsPortfolioRecovered,
} = portfolioSlice.selectors;
