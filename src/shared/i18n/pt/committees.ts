import type { committees as english } from '../en/committees';

export const committees: typeof english = {};
