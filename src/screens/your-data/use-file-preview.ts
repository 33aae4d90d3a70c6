import { useState } from 'react';

import type { ReportProgress } from '../../domain/batches';
import { checkFileSize, decodeFile, type FileKind } from '../../formats/file-kinds';
import type { PickedFile } from '../../services/services';
import { useServices } from '../../services/services-context';
import type { FileTask } from './use-file-task';

export type PreviewProps<Content> = { fileName: string; content: Content; onClose: () => void };

export type FilePreview<Content> = {
  openFile: () => void;
  /** Null until a picked file has been parsed, and after `onClose`. */
  previewProps: PreviewProps<Content> | null;
};

const LABELS = {
  progressLabel: 'Reading the file',
  failureMessage: "Couldn't open that file. If it is in cloud storage, download it and try again.",
};

async function readText(file: PickedFile, kind: FileKind): Promise<string> {
  checkFileSize(kind, file.byteCount);
  return decodeFile(kind, await file.readBytes());
}

/** Lets the rider pick a file, and holds its parsed content. */
export function useFilePreview<Content>(
  task: FileTask,
  kind: FileKind,
  parseText: (text: string, reportProgress: ReportProgress) => Promise<Content>,
): FilePreview<Content> {
  const { pickFile } = useServices();
  const [previewProps, setPreviewProps] = useState<PreviewProps<Content> | null>(null);

  async function pickAndParseFile(reportProgress: ReportProgress): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const text = await readText(file, kind).finally(file.release);
    const content = await parseText(text, reportProgress);
    setPreviewProps({ fileName: file.name, content, onClose: () => setPreviewProps(null) });
  }

  return { openFile: () => task.startOperation(LABELS, pickAndParseFile), previewProps };
}
