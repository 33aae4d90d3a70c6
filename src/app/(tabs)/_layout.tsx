export { TabLayout as default } from '../../screens/navigation/tab-layout';
