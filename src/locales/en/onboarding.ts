export const onboardingStrings = {
  stepProgress: 'Step {{number}} of {{total}}',
  signOut: 'Sign out',
  welcome: {
    tagline: 'Walk together.\nWeigh in private.',
    pitch:
      'Daily and weekly walking challenges with your own friends. No strangers, no public feed, and your weight stays yours.',
    signedOutTitle: "You've been signed out",
    signedOut: {
      revoked:
        'Your sign-in was ended from another device, or it expired. Sign in again, and anything unsent will go out.',
      unreadable:
        "The sign-in saved on this phone couldn't be read. Sign in again, and anything unsent will go out.",
    },
    invitedTitle: "You've been invited",
    invited: "Sign in to join your friend's private walking group.",
    signIn: 'Sign in with e-mail',
    footnote: 'New here? Signing in makes your account.\nFree, for adults 18 and over.',
  },
  email: {
    eyebrow: 'Sign in',
    title: "What's your e-mail?",
    intro: "We'll send you a code, so there's no password to remember.",
    label: 'E-mail address',
    placeholder: 'name@example.com',
    hint: 'Other members never see it.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    intro: 'We sent an eight-digit code to {{email}}.',
    label: 'Sign-in code',
    hint: "It works for ten minutes. If you can't find it, look in your spam folder.",
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  ageGate: {
    eyebrow: 'About you',
    title: 'When were you born?',
    intro: 'Wayfellow is for adults. Other members never see your birth date.',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    placeholders: { day: 'DD', month: 'MM', year: 'YYYY' },
    confirmTitle: 'Are you {{age}}?',
    confirmMessage: "You entered {{date}}. It can't be changed afterwards.",
    confirm: "Yes, I'm {{age}}",
  },
  underAge: {
    title: 'Wayfellow is for adults',
    message:
      "You need to be 18 or over, so this account is blocked. We haven't kept your birth date. Write to {{email}} when you turn 18, or now if it was a typo, and we'll reopen it.",
    contact: 'Contact us',
    noMailApp: 'This phone has no mail app set up.',
    deleteAccount: 'Delete account',
  },
  disclaimer: {
    eyebrow: 'Before you start',
    title: 'Look after yourself and each other',
    medicalTitle: 'This is not medical advice',
    medical:
      "Wayfellow isn't a medical device. Ask a doctor before you change your activity or weight, above all if you're pregnant, have a health condition or have had an eating disorder. Stop if you feel unwell.",
    conductTitle: 'Be kind',
    conduct:
      "No harassment, spam or explicit content, and no remarks about anyone's body. You can report or block any member.",
    consent: 'By continuing, you accept this disclaimer and the community rules.',
    accept: 'Accept and continue',
  },
  name: {
    eyebrow: 'Your profile',
    title: 'What do your friends call you?',
    intro: 'This is the name on leaderboards and in chats.',
    label: 'Your name',
    hint: 'You can change it later in Profile.',
  },
  health: {
    eyebrow: 'Last step',
    title: 'Let every walk count',
    intro: {
      ios: 'Wayfellow completes your challenges with steps from Apple Health.',
      android: 'Wayfellow completes your challenges with steps from Health Connect.',
    },
    readsTitle: 'Steps and distance only',
    reads: 'Nothing else is read, and nothing is written.',
    groupsTitle: 'Only for your groups',
    groups: 'No steps leave your phone until you join a group or set a goal.',
    adsTitle: 'Never for advertising',
    ads: 'Your health data is not sold or used for ads.',
    skip: 'Not now',
  },
} as const;
