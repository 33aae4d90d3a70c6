export { SpotFormScreen as default } from '../screens/spot-form/spot-form-screen';
