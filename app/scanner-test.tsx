export { ScannerTestScreen as default } from '../src/features/scanner/scanner-test-screen';
