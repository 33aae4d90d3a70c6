export { YourDataScreen as default } from '../screens/your-data/your-data-screen';
