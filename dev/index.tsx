import './preview.css';

import { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';
import { registerRootComponent } from 'expo';

import { Root } from '../src/root';
import { createChartRenderer } from '../src/services/create-chart-renderer';
import type { Services } from '../src/services/services';
import { DATASET_SIZES } from './datasets/insert-dataset';
import { preloadHeaderIcons } from './preload-header-icons';
import { showConfirmation } from './stand-ins/confirmation';
import { DatePicker } from './stand-ins/date-picker';
import { pickFile, shareFile } from './stand-ins/files';
import {
  archiveDatabase,
  openDatasetConnection,
  openPersistentConnection,
} from './stand-ins/sqlite';
import { showToast } from './stand-ins/toast';

const datasetName = new URLSearchParams(location.search).get('dataset');

const services: Services = {
  openConnection: () =>
    datasetName === 'sample' || datasetName === 'large'
      ? openDatasetConnection(DATASET_SIZES[datasetName], services.getCurrentTime)
      : openPersistentConnection(),
  archiveDatabase,
  getCurrentTime: () => new Date(),
  showToast,
  showConfirmation,
  copyText: (text) => navigator.clipboard.writeText(text),
  pickFile,
  shareFile,
  playHaptic: () => undefined,
  DatePicker,
  ChartRenderer: createChartRenderer({ SvgChart, SVGRenderer }),
};

preloadHeaderIcons();
registerRootComponent(() => <Root services={services} />);
