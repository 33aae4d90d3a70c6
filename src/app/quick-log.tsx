export { QuickLogScreen as default } from '../screens/quick-log/quick-log-screen';
