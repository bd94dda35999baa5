import type { PushingMode } from '@sensor-alert/contract';

/** One notification. */
export interface Notice {
  id: string;
  title: string;
  body: string;
  /** How loud it is. */
  mode: PushingMode;
  /** When it happened, in milliseconds since 1970. */
  at: number;
  /** The tag that a tap opens. */
  tagId: string | null;
  /** Of two notices with one topic, the newer makes the older dispensable. */
  topic: string;
  /** Says that a door opened, or that alerts have stopped. */
  isVital: boolean;
}

export type TrayEntry = Pick<Notice, 'id' | 'at' | 'topic' | 'isVital'>;

/** Where a platform shows notifications. */
export interface Tray {
  /** Must have resolved before `show`. */
  prepare(): Promise<void>;
  /** Rejects if a later try might work. Resolves if the user has blocked notifications. */
  show(notice: Notice): Promise<void>;
  list(): Promise<TrayEntry[]>;
  remove(ids: string[]): Promise<void>;
}

/** What keeps a mode's notifications from being seen or heard. */
export type TrayObstacle =
  | 'unsupported'
  | 'notAsked'
  | 'blocked'
  | 'channelBlocked'
  | 'channelMuted'
  | 'soundLocked'
  | 'batteryOptimised';

export interface DeviceTray extends Tray {
  askPermission(): Promise<void>;
  /** The most serious one. */
  findObstacle(mode: PushingMode): Promise<TrayObstacle | null>;
  /** Reports changes that happen with the app in front. Returns the way to stop. */
  watchObstacles(onChange: () => void): () => void;
  /** Null where an app cannot open the system's settings. */
  openSettings:
    ((obstacle: TrayObstacle, mode: PushingMode) => Promise<void>) | null;
  /** Also reports the tap that started the app. Returns the way to stop. */
  watchTaps(onTap: (tagId: string) => void): () => void;
}
