export const agendaItem = {};
