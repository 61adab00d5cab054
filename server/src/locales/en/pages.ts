/** The public pages. These texts are HTML, except for each `title`. */
export const pages = {
  footer: {
    privacy: 'Privacy',
    rules: 'Community rules',
    contact: 'Contact',
    deletion: 'Delete your account',
  },
  fields: { email: 'E-mail address', code: 'Eight-digit code' },
  goToStart: 'Go to the start',
  error: { title: "That didn't work" },
  notFound: {
    title: 'Page not found',
    lead: "There's nothing at this address. If a friend sent you an invite, ask them for the link again.",
  },
  home: {
    title: 'Walk together',
    heading: 'Walk together. Weigh in private.',
    lead: 'Daily and weekly walking challenges for you and your friends. No public feed, no strangers.',
    stepsHeading: 'Every honest step counts, once',
    steps:
      "Steps come from your phone's health data or a live session, and are checked before they score.",
    weightHeading: 'Your weight stays yours',
    weight: 'In a Weight Journey, friends see your points and rank, and never a weight.',
    note: 'Wayfellow is free and for adults aged 18 and over. It is not medical advice or a medical device.',
  },
  downloads: {
    ios: 'Get it for iPhone',
    android: 'Get it for Android',
    noIos: "There's no iPhone download here yet.",
    noAndroid: "There's no Android download here yet.",
    testFlight:
      "On iPhone, Wayfellow comes through Apple's free TestFlight app. The link shows you how.",
    apk: 'On Android, open the downloaded file. Your phone may ask you to allow installs from your browser.',
  },
  invite: {
    title: "You're invited",
    heading: "You're invited to walk",
    lead: 'A friend wants you in their private group on Wayfellow.',
    code: 'Your invite code',
    open: 'Open in Wayfellow',
    incompleteHeading: 'This invite link is incomplete',
    incomplete: 'Ask your friend to send the link or the eight-character code again.',
    newHeading: 'New to Wayfellow?',
    install:
      'Install the app, then tap the invite link again, or choose “Join with code” in the app.',
    askFriend:
      'Ask the friend who invited you how to get Wayfellow, then tap the invite link again.',
    contact: 'Contact us',
    note: 'The group will see your name, daily steps, distance, points, streak and when you last synced, and your photo, step goal and days away if you add them. It never sees your weight. Wayfellow is free and for adults aged 18 and over.',
  },
  contact: {
    title: 'Contact',
    lead: 'Questions, faults, privacy requests and appeals all go to one address.',
    mailHeading: 'By e-mail',
    mail: 'Write from the address you sign in with, so that we can find your account. We will never ask for your weight or a sign-in code.',
    write: 'Write to us',
    tipsHeading: 'Quicker in the app',
    tips: [
      'To report or block someone, open the menu on their message or their row in Members.',
      'To get a copy of your data or delete your account, open Profile.',
      'Without the app, you can <a href="/delete-account">delete your account here</a>.',
    ],
    note: "We can't give medical advice. In an emergency, call your local emergency number.",
  },
  privacy: {
    onlyYou: 'Only you',
    questions: 'Questions go to <a href="mailto:{{email}}">{{email}}</a>.',
  },
  rules: {
    title: 'Community rules',
    lead: 'You accept these with the health disclaimer when you sign up. They apply to messages, photos, and the names of people and groups.',
    items: [
      "<strong>Be kind.</strong> No harassment, threats or hate, and no shaming of anyone's body, weight or pace.",
      "<strong>Keep it safe.</strong> Don't encourage starving, purging, self-harm or exercise through injury.",
      '<strong>Keep it decent.</strong> No sexual, violent or illegal content.',
      '<strong>Respect privacy.</strong> Never press anyone for their weight, or pass on what they shared.',
      '<strong>No spam.</strong> No advertising, selling or scams.',
      "<strong>Walk your own steps.</strong> Don't fake activity or pretend to be someone else.",
      '<strong>Adults only.</strong> You must be 18 or over.',
    ],
    breachHeading: 'If someone breaks them',
    breach: [
      "Open the menu on a message or a member and choose Report or Block. They aren't told about either, and the group's owner never learns who reported.",
      'The owner reviews a report first. It reaches our moderators if the owner passes it on, if it is about the owner, if three people report the same message, or after 24 hours without an answer. Moderators can hide content and suspend accounts.',
      'To appeal a decision, write to <a href="mailto:{{email}}">{{email}}</a>.',
    ],
  },
  deletion: {
    title: 'Delete your account',
    lead: "Enter the address you sign in with, and we'll e-mail you a code. Nothing is deleted until you enter it.",
    sendCode: 'Send me a code',
    exportNote:
      'Want a copy of your data first? Open Profile in the app and choose Export my data.',
    codeHeading: 'Check your inbox',
    codeSent: 'We sent a code to {{email}}. It works for ten minutes.',
    unknownAddress: 'your address',
    warning:
      'Deleting erases your name, address, activity, weights, photos and reactions at once, and can\'t be undone. Groups you own pass to their longest-standing member. Your messages stay under "Deleted member" unless you tick the box.',
    eraseMessages: 'Also erase what I wrote',
    confirm: 'Delete my account',
    newCode: 'Ask for a new code',
  },
  deleted: {
    title: 'Account deleted',
    heading: "That's done",
    status: 'Wayfellow now holds no account for {{email}}.',
    lead: 'Uninstall the app to remove its copy from your phone. If you signed up with a different address, <a href="/delete-account">repeat this with that one</a>.',
  },
};
