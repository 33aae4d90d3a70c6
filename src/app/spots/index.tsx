export { SpotLibraryScreen as default } from '../../screens/spot-library/spot-library-screen';
