import { TextInput } from 'react-native';

import type { DatePickerProps, Services } from '../src/services/services';
import type { TestDatabase } from './test-database';

function DatePicker({ onSelect }: DatePickerProps) {
  return <TextInput accessibilityLabel="Calendar" onChangeText={onSelect} />;
}

export function createTestServices(database: TestDatabase) {
  return {
    openConnection: jest.fn(async () => database.connection),
    archiveDatabase: jest.fn().mockResolvedValue(undefined),
    getCurrentTime: database.clock.getCurrentTime,
    showToast: jest.fn(),
    showConfirmation: jest.fn(),
    copyText: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    DatePicker,
    ChartRenderer: jest.fn().mockReturnValue(null),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function buildPickedFile(content: string | Uint8Array, name = 'picked-file') {
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(),
  };
}
