export const auth = {
  tagline: "From the first visit to the committee's decision.",
  signIn: 'Sign in with your organization',
  accessHint: "Access is granted by your organization's admin.",
  cancelled: 'Sign-in was cancelled.',
  failed: 'Sign-in could not be completed. Try again.',
  expired: 'Your session has ended. Sign in again.',
  unsentWorkKept: 'Unsent work is safe on this phone. Sign in as {{email}} to send it.',
  otherUser: {
    title: 'Discard the unsent work of {{name}}?',
    message:
      'This phone holds work that only {{email}} can send. Continuing with another account erases it for good.',
    confirm: 'Discard and continue',
  },
};
