import type { scoring as english } from '../en/scoring';

export const scoring: typeof english = {};
