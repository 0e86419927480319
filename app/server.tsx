export { ServerScreen as default } from '../src/features/session/server-screen';
