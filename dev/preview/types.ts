import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  PushToken,
  ScheduledNotification,
} from "@/services/types";

/** The simulated phone's state when the page loads. */
export interface PreviewOptions {
  /** Defaults to an earlier prompt's answer, or else "granted" under automation, or "undetermined". */
  permission?: NotificationPermission;
  /** The user's answer to the permission prompt. Defaults to "granted". */
  promptResult?: "granted" | "denied";
  pushToken?: PushToken;
  /** The data of the notification whose tap started the app. */
  launchTap?: NotificationData;
}

export interface SharingRecords {
  copiedTexts: string[];
  texts: string[];
  pdfs: { fileName: string; html: string; marginPoints: number }[];
  workbooks: { fileName: string; bytes: number[] }[];
  images: { fileName: string; dataUrl: string }[];
}

export interface LinkRecords {
  openedUrls: string[];
  appSettingsOpenCount: number;
}

export interface NotificationRecords {
  permission: NotificationPermission;
  scheduled: ScheduledNotification[];
  presented: LocalNotification[];
  simulateTap: (data: NotificationData) => void;
}

/** What the app has asked of the stand-ins since the page loaded. */
export interface TelliPreview {
  links: LinkRecords;
  sharing: SharingRecords;
  notifications: NotificationRecords;
}

declare global {
  interface Window {
    telliPreview: TelliPreview;
    /** Set it before the bundle runs, for example with Playwright's `addInitScript`. */
    telliPreviewOptions?: PreviewOptions;
  }
}
