export { HomeTabs as default } from '../../src/features/shell/home-tabs';
