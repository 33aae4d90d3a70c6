export { SessionFormScreen as default } from '../screens/session-form/session-form-screen';
