export const settings = {
  groups: { sync: 'Sync', preferences: 'Preferences', about: 'About' },
  organization: 'Organization',
  access: 'Your access, set by your admin',
  roles: {
    agent: 'Sales agent',
    member: 'Committee member',
    secretary: 'Committee secretary',
    admin: 'Admin',
  },
  canVote: 'Can vote',
  cannotVote: 'No voting right',
  selected: 'Current',
  language: { label: 'Language', system: 'Same as the phone', en: 'English', 'pt-BR': 'Português (Brasil)' },
  appearance: { label: 'Appearance', system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  webConsole: {
    title: 'Web console',
    adminHint: 'Members, imports and audit log',
    analystHint: 'Analyst criteria for agenda items',
    failed: 'The browser could not be opened. Go to {{url}}',
  },
  version: 'Version {{version}}',
  signOut: {
    label: 'Sign out',
    confirmations: {
      offline: {
        title: 'Sign out while offline?',
        message: 'Your data will be cleared from this phone, and you need a connection to sign in again.',
      },
      unsentWork: {
        title: 'Discard your unsent work?',
        message: 'Unsent changes, drafts and their files will be erased from this phone for good.',
      },
    },
    unsentWork: {
      title: 'You have unsent work',
      subtitle: 'Signing out erases it from this phone.',
      reviewUploads: 'Review pending uploads',
      visitDrafts: 'Finish your visit report',
      documentDrafts: 'Finish attaching your document',
      meetingDrafts: 'Review the minutes and recording',
      commentDrafts: 'Review your vote comment',
      draftCount_one: '1 draft',
      draftCount_other: '{{count}} drafts',
      discard: 'Discard and sign out',
    },
  },
};
