export { FeatureFormScreen as default } from '../screens/feature-form/feature-form-screen';
