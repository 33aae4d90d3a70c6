import type { EChartsOption } from 'echarts';
import type { ComponentType } from 'react';

import type { SqlConnection } from '../database/connection';
import type { IsoDate } from '../domain/model';

export type ToastKind = 'success' | 'error';

export type HapticKind = 'success' | 'neutral' | 'error';

export type Confirmation = {
  title: string;
  message?: string;
  /** The label of the button that dismisses the dialog without an action. */
  cancelLabel: string;
  /** At most two: an Android alert has three buttons. */
  actions: { label: string; isDestructive?: boolean; onPress: () => void }[];
};

export type DatePickerProps = {
  value: IsoDate;
  maximumDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
};

export type ChartRendererProps = { option: EChartsOption; width: number; height: number };

export type PickedFile = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the temporary copy, if picking made one. Never deletes the rider's file. */
  release: () => void;
};

export type TextFile = { name: string; mimeType: string; text: string };

/** Everything that differs between the phone, the browser preview and the tests. */
export type Services = {
  openConnection: () => Promise<SqlConnection>;
  /** Renames the files of the closed database, so that the next connection opens an empty one. */
  archiveDatabase: () => Promise<void>;
  getCurrentTime: () => Date;
  showToast: (message: string, kind: ToastKind) => void;
  showConfirmation: (confirmation: Confirmation) => void;
  /** Rejects when the clipboard refuses the text. */
  copyText: (text: string) => Promise<void>;
  /** Resolves to null when the rider cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes, whether or not the file was sent anywhere. */
  shareFile: (file: TextFile) => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** May suspend while it loads. */
  ChartRenderer: ComponentType<ChartRendererProps>;
};
