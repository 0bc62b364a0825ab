import {portfolioSchema} from '../../domain/portfolio/schema';
import type {Portfolio} from '../../domain/portfolio/types';
import type {DocumentFormat} from '../persistence/documentStore';

export const PORTFOLIO_FORMAT: DocumentFormat<Portfolio> = {
  name: 'portfolio',
  version: 1,
  parse: data => portfolioSchema.parse(data),
};
