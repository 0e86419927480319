export { DocumentListScreen as default } from '../../src/features/documents/document-list-screen';
