export { TrickDetailsScreen as default } from '../../screens/trick-details/trick-details-screen';
