export { FeatureSheetScreen as default } from '../../screens/feature-sheet/feature-sheet-screen';
