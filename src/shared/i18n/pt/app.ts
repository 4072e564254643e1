import type { app as english } from '../en/app';

export const app: typeof english = {
  name: 'Alçada',
  startupFailed: 'Não foi possível abrir o Alçada',
  tabs: { Today: 'Hoje', Funnel: 'Funil', Committees: 'Comitês', Settings: 'Ajustes' },
};
