export { AddHandheldScreen as default } from '../src/features/setup/add-handheld-screen';
