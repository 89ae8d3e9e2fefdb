export const signIn = {
  tagline: 'Your dives, favorite spots and sightings, on every phone you use.',
  sessionExpired:
    'Sign in again to keep syncing. Everything you saved is still on this phone.',
  privacyLink: 'How Sumbi handles your data',
  email: {
    title: 'Sign in or sign up',
    label: 'Email',
    hint: 'We’ll email you a code. No password needed.',
    invalid: 'Enter a full email address, like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    sent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    submit: 'Continue',
    incomplete: 'Enter the six digits from the email.',
    incorrectCode: 'That code doesn’t match. Check the newest email.',
    expiredCode: 'That code no longer works. Ask for a new one.',
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
    changeEmail: 'Change email',
  },
  displayName: {
    title: 'What should we call you?',
    label: 'Display name',
    hint: 'Other divers see it on your reviews.',
  },
};
