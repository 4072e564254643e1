import type { leadDetail as english } from '../en/leadDetail';

export const leadDetail: typeof english = {};
