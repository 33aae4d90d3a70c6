export { FeatureListScreen as default } from '../../screens/feature-list/feature-list-screen';
