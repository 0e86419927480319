import { makeSscc } from '@dockbeam/core/barcode/keys';
import { addDays, type IsoDate } from '@dockbeam/core/dates';
import type { StockData } from '../business-central/company-data';
import { SAMPLE_GS1_PREFIX } from './items';

/** Far above the serial numbers that the server issues, which start at 0. */
const FIRST_PALLET_SERIAL = 3_000_000_000;

const createPalletId = (index: number) => makeSscc(SAMPLE_GS1_PREFIX, FIRST_PALLET_SERIAL + index);

export function createSampleStock(today: IsoDate): StockData[] {
  const createLot = (lotNo: string, daysUntilExpiry: number) => ({
    lotNo,
    expiryDate: addDays(today, daysUntilExpiry),
  });
  const granolaLot = createLot('GR5106', 240);
  const oatBarLot = createLot('OB7215', 150);

  return [
    // Raw materials and packaging in the racks.
    { itemNo: 'RM-1001', binCode: 'A-01-01', ...createLot('OT4410', 120), qty: 36 },
    { itemNo: 'RM-1001', binCode: 'A-01-01', ...createLot('OT4472', 210), qty: 40 },
    { itemNo: 'RM-1001', binCode: 'A-03-01', ...createLot('OT4472', 210), qty: 80 },
    { itemNo: 'RM-1003', binCode: 'A-01-02', ...createLot('AL0931', 45), qty: 2 },
    { itemNo: 'RM-1003', binCode: 'A-01-02', ...createLot('AL0987', 260), qty: 30 },
    { itemNo: 'RM-1003', binCode: 'A-01-02', ...createLot('AL0955', 200), qty: 6, lotBlocked: true },
    { itemNo: 'RM-1002', binCode: 'A-01-03', ...createLot('HN2208', 540), qty: 285.5 },
    { itemNo: 'RM-1004', binCode: 'A-02-01', ...createLot('CR6120', 180), qty: 140 },
    { itemNo: 'RM-1004', binCode: 'A-02-01', ...createLot('CR5874', -6), qty: 11.34 },
    { itemNo: 'RM-1005', binCode: 'A-02-02', ...createLot('SF3301', 300), qty: 18 },
    { itemNo: 'RM-1006', binCode: 'COOL-01', ...createLot('CH8816', 330), qty: 95 },
    { itemNo: 'RM-1007', binCode: 'A-02-03', ...createLot('BF1150', 190), qty: 22 },
    { itemNo: 'PM-2001', binCode: 'B-01-01', qty: 7_200 },
    { itemNo: 'PM-2002', binCode: 'B-01-02', qty: 900 },

    // Components that are already at a production line.
    { itemNo: 'RM-1009', binCode: 'LINE-1', qty: 40 },
    { itemNo: 'RM-1001', binCode: 'LINE-2', ...createLot('OT4410', 120), qty: 4 },
    { itemNo: 'RM-1002', binCode: 'LINE-2', ...createLot('HN2208', 540), qty: 24 },
    { itemNo: 'RM-1006', binCode: 'LINE-2', ...createLot('CH8816', 330), qty: 20 },

    // Finished goods. A full pallet holds 40 cases.
    { itemNo: 'FG-3001', binCode: 'FG-01', ...granolaLot, palletId: createPalletId(1), qty: 480 },
    { itemNo: 'FG-3001', binCode: 'FG-01', ...granolaLot, palletId: createPalletId(2), qty: 480 },
    { itemNo: 'FG-3001', binCode: 'FG-01', ...createLot('GR5131', 265), palletId: createPalletId(3), qty: 480 },
    { itemNo: 'FG-3002', binCode: 'FG-02', ...createLot('MU6044', 220), palletId: createPalletId(4), qty: 320 },
    { itemNo: 'FG-3002', binCode: 'FG-02', ...createLot('MU6071', 250), palletId: createPalletId(5), qty: 320 },
    { itemNo: 'FG-3003', binCode: 'FG-03', ...oatBarLot, qty: 4_800 },

    { itemNo: 'FG-3001', locationCode: 'DEPOT', ...granolaLot, palletId: createPalletId(6), qty: 240 },
    { itemNo: 'FG-3003', locationCode: 'DEPOT', ...oatBarLot, qty: 1_200 },
    { itemNo: 'PM-2002', locationCode: 'DEPOT', qty: 60 },
  ];
}
