export { TrickFormScreen as default } from '../screens/trick-form/trick-form-screen';
