export { NotFoundScreen as default } from '../screens/error/not-found-screen';
