export { LookupScreen as default } from '../src/features/lookup/lookup-screen';
