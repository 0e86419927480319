export { SetupScreen as default } from '../src/features/setup/setup-screen';
