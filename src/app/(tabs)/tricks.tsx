export { TricksScreen as default } from '../../screens/tricks/tricks-screen';
