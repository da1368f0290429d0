// Small services of the operating system.

import type { LatLng, Unsubscribe } from '@softpedal/shared';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
}

export interface Display {
  /** Reports whether the app is on screen, at once and on each change. */
  watchVisible(onChange: (visible: boolean) => void): Unsubscribe;
  /** The screen stays on until every caller has let go. */
  keepAwake(): Unsubscribe;
  vibrate(): void;
}

export interface Links {
  /** The first listener also gets the link that launched the app. */
  onLink(open: (link: string) => void): Unsubscribe;
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openMaps(position: LatLng, label: string): Promise<void>;
  call(phone: string): Promise<void>;
  /** Opens the rider's own text message, for them to send. */
  composeText(phones: string[], body: string): Promise<void>;
}

export interface Locale {
  /** BCP 47 tags, the preferred one first. */
  languageTags(): string[];
  /** Undefined when the phone has only an offset, which the server refuses. */
  timeZone(): string | undefined;
  usesMetric(): boolean;
  uses24HourClock(): boolean;
}

/** Dismissing the share sheet is not an error. */
export interface Sharing {
  copy(text: string): void;
  shareText(text: string): Promise<void>;
  /** Shares one of the app's own files, under the last part of its name. */
  shareFile(name: string, mimeType: string): Promise<void>;
}

/** A control that shows a date or a time and opens the system's picker. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: Date;
  /** The value as the app words it, for platforms that draw no text themselves. */
  valueText: string;
  minimum?: Date;
  locale: string;
  dark: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
}
