export { PasswordScreen as default } from '../src/features/session/password-screen';
