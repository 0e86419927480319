export { StepsScreen as default } from '../../../src/features/steps/steps-screen';
