export { RecallScreen as default } from '../src/features/recall/recall-screen';
