export { StyleScreen as default } from '../../screens/style/style-screen';
