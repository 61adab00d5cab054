export const NOTICE_KINDS = [
  'verdict',
  'challengeReminder',
  'syncReminder',
  'chat',
  'newSeason',
  'weighInReminder',
] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** The group that a tap selects on the Challenges and Season tabs. */
  groupId?: string;
}

export type NoticeKey = Pick<Notice, 'kind' | 'id'>;

export interface ScheduledNotice extends Notice {
  /** Epoch milliseconds, in the future. */
  showAt: number;
}

export interface PushService {
  /** Asks for permission and resolves with whether notices are allowed. */
  register(): Promise<boolean>;
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Receives each notice that the member taps, including the one that launched the app. */
  onReceive(handler: (notice: Notice) => void): () => void;
  show(notice: Notice): Promise<void>;
  /** Removes a shown notice, if it is still there. */
  dismiss(notice: NoticeKey): Promise<void>;
  /** Replaces all scheduled notices of `kind`; an empty list cancels them. */
  replaceSchedule(kind: NoticeKind, notices: readonly ScheduledNotice[]): Promise<void>;
  /** Removes every shown and scheduled notice. */
  cancelAll(): Promise<void>;
  /** Opens the system's page where notices are allowed or rejected. */
  openSettings(): Promise<void>;
}
