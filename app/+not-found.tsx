export { NotFoundScreen as default } from '../src/features/app-shell/not-found-screen';
