import type { Product } from '../../../shared/api';

export const PRODUCTS = ['receivables', 'CCB', 'CRI', 'CRA', 'FIDC'] as const satisfies Product[];
