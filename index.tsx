// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { copyText } from './src/native/clipboard';
import { showConfirmation } from './src/native/confirmation';
import { DatePicker } from './src/native/date-picker';
import { pickFile, shareFile } from './src/native/files';
import { playHaptic } from './src/native/haptics';
import { archiveDatabase, openConnection } from './src/native/sqlite';
import { showToast } from './src/native/toast';
import { Root } from './src/root';
import type { Services } from './src/services/services';

const services: Services = {
  openConnection,
  archiveDatabase,
  getCurrentTime: () => new Date(),
  showToast,
  showConfirmation,
  copyText,
  pickFile,
  shareFile,
  playHaptic,
  DatePicker,
  // Lazy, so that echarts is not evaluated at start-up.
  ChartRenderer: lazy(() => import('./src/native/chart-renderer')),
};

registerRootComponent(() => <Root services={services} />);
