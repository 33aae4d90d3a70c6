export { ParkMapScreen as default } from '../../screens/park-map/park-map-screen';
