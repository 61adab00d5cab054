export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface PushService {
  /** Asks for permission and resolves with whether notices are allowed. */
  register(): Promise<boolean>;
  onReceive(handler: (notice: Notice) => void): () => void;
  show(notice: Notice): Promise<void>;
}
