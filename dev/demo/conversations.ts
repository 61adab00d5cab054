import type { WALKERS } from './people';

export interface DemoMessage {
  author: keyof typeof WALKERS;
  body: string;
  isPost?: boolean;
  hasPhoto?: boolean;
  isReported?: boolean;
  isPinned?: boolean;
  /** Quotes the conversation's first message. */
  isReply?: boolean;
  /** Each comes from a different member. */
  reactions?: string[];
}

/** One conversation a day, from a Monday. The list repeats after two weeks. */
export const CONVERSATIONS: DemoMessage[][] = [
  [
    {
      author: 'ana',
      body: 'New week! Canal path at half twelve, anyone?',
      reactions: ['👍', '👍'],
    },
    { author: 'ben', body: "In. I'll bring the umbrella so it doesn't rain." },
  ],
  [
    {
      author: 'femi',
      body: 'Got off the bus two stops early. Might make it a habit.',
      reactions: ['👏', '💪', '👏'],
    },
    { author: 'elif', body: "That's exactly how it started for me", isReply: true },
  ],
  [
    {
      author: 'chloe',
      body: 'Worth the early alarm.',
      isPost: true,
      hasPhoto: true,
      reactions: ['❤️', '❤️', '🔥'],
    },
    { author: 'devi', body: 'Some of us were asleep, @Chloe Demo', reactions: ['😂'] },
  ],
  [
    {
      author: 'ben',
      body: '300 steps short last night. Did laps of the kitchen.',
      reactions: ['😂', '😂', '💪'],
    },
    { author: 'ana', body: 'They all count!' },
  ],
  [
    {
      author: 'elif',
      body: 'Reservoir loop on Saturdays: 9:30 at the gate, coffee after. https://example.com/loop',
      isPost: true,
      isPinned: true,
      reactions: ['👍', '👍', '❤️'],
    },
    { author: 'devi', body: 'You had me at coffee', isReply: true },
  ],
  [
    {
      author: 'ana',
      body: 'All six of us, and nobody fell in.',
      isPost: true,
      hasPhoto: true,
      reactions: ['❤️', '❤️', '👏', '😂'],
    },
    { author: 'femi', body: 'My legs would like a word', isReply: true },
  ],
  [
    { author: 'devi', body: 'My cousin sells insoles, 20% off today only!!!', isReported: true },
    { author: 'chloe', body: 'Slow Sunday stroll for me. @Ana Demo, canal path tomorrow?' },
    { author: 'chloe', body: '', isPost: true, hasPhoto: true, reactions: ['❤️'] },
  ],
  [
    {
      author: 'ana',
      body: 'Fresh leaderboard, everyone. Femi, what a week that was!',
      reactions: ['👏', '🔥'],
    },
    { author: 'femi', body: "Three stops early now. I'm coming for that podium." },
  ],
  [
    { author: 'devi', body: 'Took a meeting on foot. Best one all week.', reactions: ['👍'] },
    { author: 'ben', body: "It's Tuesday", reactions: ['😂', '😂'] },
  ],
  [
    {
      author: 'elif',
      body: 'Found a new way home, over the ridge.',
      isPost: true,
      hasPhoto: true,
      reactions: ['❤️', '🔥', '❤️'],
    },
    { author: 'ana', body: 'Show us on Saturday?', isReply: true },
  ],
  [
    { author: 'ben', body: 'Not feeling it today. Someone talk me into it.' },
    { author: 'chloe', body: 'Just to the bakery and back. Ten minutes.', reactions: ['💪'] },
    { author: 'ben', body: 'Went. Kept going. Thank you.', reactions: ['❤️', '👏', '👏'] },
  ],
  [
    {
      author: 'femi',
      body: 'Usual bench at half twelve? You too, @Ben Demo',
      reactions: ['👍', '👍', '👍'],
    },
    { author: 'ana', body: "I'll be there. Long way round the park this time?", isReply: true },
    { author: 'elif', body: 'Always the long way', reactions: ['❤️'] },
  ],
  [
    {
      author: 'chloe',
      body: 'Ridge path is muddy. Boots, not trainers.',
      isPost: true,
      reactions: ['👍'],
    },
    { author: 'devi', body: 'Reading this in trainers, on the ridge', reactions: ['😂', '😂'] },
  ],
  [
    { author: 'ana', body: 'Last call for the weekly challenge. Evening lap, anyone?' },
    { author: 'ben', body: 'Shoes are on.', reactions: ['🔥'] },
  ],
];
