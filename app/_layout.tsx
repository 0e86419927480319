export { RootNavigator as default } from '../src/features/shell/root-navigator';
