export const app = {
  name: 'Alçada',
  startupFailed: 'Alçada could not start',
  tabs: { Today: 'Today', Funnel: 'Funnel', Committees: 'Committees', Settings: 'Settings' },
};
