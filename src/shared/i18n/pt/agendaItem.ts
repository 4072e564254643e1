import type { agendaItem as english } from '../en/agendaItem';

export const agendaItem: typeof english = {};
