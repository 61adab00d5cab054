interface DataCategory {
  title: string;
  isPrivate?: boolean;
  stored: string;
  seenBy: string;
  kept: string;
}

const categories: DataCategory[] = [
  {
    title: 'Your weight',
    isPrivate: true,
    stored:
      'Your weigh-ins, and your start weight and goal for each Weight Journey you join. If you turn it on, the app reads your weight from Apple Health or Health Connect, and sends only the readings that you confirm.',
    seenBy:
      'You alone, not owners and not moderators. The group sees your points and rank if you choose to be ranked. A friend who checks them daily can tell which days you weighed in, which weeks you lost weight and when you reached your goal. Anyone you have blocked sees neither.',
    kept: 'Until you erase them or delete your account. Leaving a journey erases its goal, and its weigh-ins unless you keep them or another journey uses them.',
  },
  {
    title: 'Your activity',
    stored:
      'Steps and distance with their times and the app or device that measured them, including those that did not count. Also when you last synced, a random number for each phone that syncs, and your points, streaks, teams, season results and cheers. A live session uses your location to measure distance, and the coordinates never leave your phone.',
    seenBy:
      'Your groups see your steps, distance, points, streak, team and season results, and when you last synced. Their feeds mention your streaks, best days and leads, unless you switch that off. Only you see the times and devices. A cheer is seen by the two of you.',
    kept: 'Until you delete your account. Your points and results in a group also go when that group is deleted. Cheers are removed after 30 days.',
  },
  {
    title: 'Your step goal and time away',
    stored:
      'Each daily goal that you have set, with its dates, and the days that you mark as away. We never ask why you are away. With a goal, your steps are synced even if you are in no group.',
    seenBy:
      'Your groups see your goal, its streak and your percent of it. They see "Away" on a day that you marked, and not the days that you have planned.',
    kept: 'Until you delete your account. Past days keep their goal, and stay marked as away.',
  },
  {
    title: 'Your account',
    stored:
      'Your e-mail address, name, birth date, time zones, settings, groups, when you accepted the disclaimer, and the reason if you are suspended. If you are under 18, the birth date is not kept.',
    seenBy:
      "Your groups see your name, and so does anyone who has blocked you. Moderators see it on a report, in their log and while you are suspended, and can look up an account's name and status by an address they already have. Our mail server handles your address to deliver codes.",
    kept: 'Until you delete your account. A code lasts ten minutes, and a sign-in 90 days after its last use. To limit abuse, we count requests under scrambled forms of your address and IP address for an hour, and how much you upload for a day.',
  },
  {
    title: 'Your profile photo',
    stored: 'If you add one: a small copy, with its location and camera details removed.',
    seenBy:
      "People who are in a group with you now, unless either of you blocks the other. If you are reported, the group's owner and the moderators who review that see it too. A member who shares a result or a recap as a picture can choose to put your name and photo beside your figures.",
    kept: 'Until you change or remove it, a reviewer removes it, or you delete your account. A report has a copy until it closes or you delete your account.',
  },
  {
    title: 'Messages and photos',
    stored:
      'What you write, your reactions, how far you have read, and your photos with their location and camera details removed.',
    seenBy:
      "That group's members. Moderators see a message only when a report about it reaches them. A hidden message is seen only by those who review it.",
    kept: 'Until you delete the message, or the group is deleted. A photo that you never post is removed after 24 hours. A reported message has a copy that lasts until the report closes.',
  },
  {
    title: 'Blocks and reports',
    stored:
      'Whom you block. For a report: who made it, its reason, its note, and a copy of the reported text and photo.',
    seenBy:
      "Only you see your blocks. A report is read by the group's owner, unless it is about them, and by moderators once it reaches them. Neither is shown who made it.",
    kept: "A block until you lift it. A report's note and copies until it is decided, and for 90 days at most. Its reason, who made it and the decision stay on record.",
  },
];

const sections = [
  {
    title: 'Apple Health and Health Connect',
    paragraphs: [
      "With your permission, the app reads steps and walking distance from Apple Health on an iPhone, or from Health Connect on Android, and sends them to our server to score your groups' challenges and your own goal. It also does this in the background, while the app is closed or not in use, when your phone allows it. It reads wheelchair pushes and weight only if you turn them on, and weight never in the background.",
      'The app writes nothing to either. Health data is never sold, used for advertising or passed to another company. You can withdraw the permission in Apple Health or Health Connect at any time.',
    ],
  },
  {
    title: 'How your data is protected',
    paragraphs: [
      "Everything between the app and our server is encrypted with TLS. The server checks on every request that you may see what you ask for, and keeps sign-in codes and tokens only in scrambled form. On your phone, the sign-in is in the system's secure storage, and the app's data is left out of backups.",
    ],
  },
  {
    title: 'Your copy',
    paragraphs: [
      'Profile has an export: one ZIP file with your data and your photos. It names no other member, and leaves out reports about you and our scrambled sign-in codes, tokens and counters.',
      'An export is removed from our server after seven days, or sooner if you make three newer ones, leave a Weight Journey, erase your weight history or delete your account. Until then it can still hold a message or weigh-in that you have since deleted.',
    ],
  },
  {
    title: 'Deleting your account',
    paragraphs: [
      'You can delete your account in Profile, or with "Delete your account" at the foot of our site. That at once erases your address, name, birth date, activity, weights, photos and reactions. Your messages stay under "Deleted member" unless you choose to erase them too, and stay hidden from anyone who had blocked you.',
      'A report that is still open keeps its notes and the reported message, with its photo, until it closes. Records of decisions and group results stay, with their totals and awards, and no longer name you. A team keeps an anonymous total of the points that you earned for it. For a suspended or under-age account, a scrambled form of the address stays so that the ban holds, with the reason for a suspension in encrypted form, until a moderator lifts the ban.',
    ],
  },
  {
    title: "The phone's copy",
    paragraphs: [
      'Deleting or signing out in the app erases your data on that phone; signing out keeps only your notification and health settings. If you do it anywhere else, the phone erases its copy when it next connects, except for what it never sent: messages, photos, weigh-ins, drafts and live sessions. Those stay until the same account signs in again or the app is uninstalled.',
    ],
  },
  {
    title: 'On the server',
    paragraphs: [
      'Whoever runs this server can read its database, weights included. Backups can hold deleted data for up to 30 days. Our logs hold no addresses, messages or weights.',
    ],
  },
];

/** The source of the page `/privacy` and of its excerpt in docs/privacy.md (`npm run docs:privacy`). */
export const privacyNotice = {
  title: 'Privacy',
  lead: 'Your groups see how you walk. No other member or moderator sees what you weigh. We sell nothing about you, and use no ad network, tracker or analytics service.',
  labels: { stored: 'Stored', seenBy: 'Seen by', kept: 'Kept' },
  categories,
  sections,
};
