export { WorkLayout as default } from '../../../src/features/steps/work-layout';

// Keeps Line Steps under Review in the stack when Review is opened directly.
export const unstable_settings = { anchor: 'index' };
