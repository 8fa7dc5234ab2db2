import type { ComponentType } from "react";
import type { View } from "react-native";

export type Unsubscribe = () => void;

export interface ServerConnection {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  openSocket: (path: string, listeners: SocketListeners) => Socket;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

/** The part of AsyncStorage that the app uses. `multiSet` and `multiRemove` are not atomic. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface Device {
  /** The model name that the list of signed-in devices shows. */
  name: string | null;
  languageCode: string | null;
  /** Returns a random UUID. */
  generateId: () => string;
}

export interface SystemAppearance {
  /** Themes what the system draws: its dialogs, pickers and share menu. */
  setTheme: (theme: "system" | "light" | "dark") => void;
  /** Colours the window, which shows behind the keyboard and during transitions. */
  setWindowColor: (color: string) => void;
}

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
  playError: () => void;
}

export interface Links {
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareWorkbook: (workbook: { fileName: string; bytes: Uint8Array }) => Promise<void>;
  /** Prints `html` to an A4 PDF. `marginPoints` must equal the document's own `@page` margin. */
  sharePdf: (pdf: { fileName: string; html: string; marginPoints: number }) => Promise<void>;
  shareViewImage: (image: { fileName: string; view: View }) => Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Can be appended to a `FormData`. */
  content: Blob;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickSpreadsheet: () => Promise<PickedFile | null>;
  pickImage: () => Promise<PickedFile | null>;
}

export interface FileCache {
  /** Deletes the app's copies of picked and shared files. */
  deleteFiles: () => void;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

/** The ids that a tapped notification leads to, such as `bookingId`. */
export type NotificationData = Partial<Record<string, string>>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

export interface Notifications {
  /** Creates the Android channel under the user-visible `channelName`. Call it first. */
  configure: (channelName: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves to null where the device cannot receive pushes. */
  getPushToken: () => Promise<PushToken | null>;
  /** Makes `notifications` the only scheduled ones. */
  replaceScheduled: (notifications: readonly ScheduledNotification[]) => Promise<void>;
  presentNow: (notification: LocalNotification) => Promise<void>;
  /** Cancels and dismisses every notification and stops pushes to this device. */
  clearAll: () => Promise<void>;
  /** Also reports, once, the tap that started the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
}

/** All dates are calendar dates, such as "2027-07-03". */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  colorScheme: "light" | "dark";
  accentColor: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** An inline picker needs a sheet around it. A dialog opens by itself when it mounts. */
  presentation: "inline" | "dialog";
  Component: ComponentType<DatePickerProps>;
}

/** Everything outside the JavaScript runtime. An entry point passes it to `<App>`. */
export interface Services {
  server: ServerConnection;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  device: Device;
  appearance: SystemAppearance;
  haptics: Haptics;
  links: Links;
  sharing: Sharing;
  filePicker: FilePicker;
  fileCache: FileCache;
  notifications: Notifications;
  datePicker: DatePicker;
}
