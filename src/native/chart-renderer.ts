// The package's root entry point also imports Skia, which the app does not ship.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';

import { createChartRenderer } from '../services/create-chart-renderer';

export default createChartRenderer({ SvgChart, SVGRenderer });
