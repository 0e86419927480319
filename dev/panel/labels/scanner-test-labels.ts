import { GS } from '@dockbeam/core/barcode/barcode';
import { TEST_ELEMENTS, TEST_TEXT } from '../../../src/features/scanner/scanner-diagnosis';
import { createGs1Label, markAsBad, type LabelGroup } from './sample-label';

const createFaultyLabel = (title: string, note: string, faultyOutput: string) =>
  markAsBad({ ...createGs1Label(title, note, ...TEST_ELEMENTS), faultyOutput });

export const SCANNER_TEST_LABELS: LabelGroup = {
  title: 'The test barcode, as five scanners send it',
  labels: [
    createGs1Label('Correct set-up', 'AIM code ID, GS and Enter', ...TEST_ELEMENTS),
    createFaultyLabel('Lost separator', 'The scanner drops GS', `]d2${TEST_TEXT.replace(GS, '')}`),
    createFaultyLabel('Stand-in separator', 'The scanner sends ~ for GS', `]d2${TEST_TEXT.replace(GS, '~')}`),
    createFaultyLabel('Caps Lock', 'Letter case is inverted', `]D2${TEST_TEXT.replace('Zy-a/Q', 'zY-A/q')}`),
    createFaultyLabel('Wrong layout', 'US scanner, German device', `+d2${TEST_TEXT.replace('Zy-a/Q_', 'Yzßa-Q?')}`),
  ],
};
