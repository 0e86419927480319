import { addDays, type IsoDate } from '@dockbeam/core/dates';
import type { OrderData, ProductionOrderData } from '../business-central/company-data';

export const createPurchaseOrders = (today: IsoDate): OrderData[] => [
  {
    number: 'PO-1001',
    partnerName: 'Northmoor Mills',
    dueDate: today,
    lines: [{ itemNo: 'RM-1001', qty: 10, binCode: 'DOCK-IN' }],
  },
  {
    number: 'PO-1002',
    partnerName: 'Harbour Ingredients',
    dueDate: addDays(today, -1),
    lines: [
      { itemNo: 'RM-1002', qty: 120, binCode: 'DOCK-IN' },
      { itemNo: 'RM-1005', qty: 24, binCode: 'DOCK-IN' },
      { itemNo: 'RM-1006', qty: 62.5, binCode: 'COOL-01' },
    ],
  },
  {
    number: 'PO-1003',
    partnerName: 'Foldwell Packaging',
    dueDate: addDays(today, 1),
    lines: [
      { itemNo: 'PM-2001', qty: 2_400, binCode: 'B-01-01' },
      { itemNo: 'PM-2002', qty: 25, uom: 'BUNDLE', binCode: 'B-01-02' },
    ],
  },
  {
    number: 'PO-1004',
    partnerName: 'Valdera Nuts & Fruit',
    dueDate: addDays(today, 1),
    lines: [{ itemNo: 'RM-1008', qty: 4, binCode: 'DOCK-IN' }],
  },
  {
    number: 'PO-1005',
    partnerName: 'Linetech Services',
    dueDate: addDays(today, 4),
    lines: [
      { itemNo: 'SP-9002', qty: 6, binCode: 'B-02-01' },
      { itemNo: 'SP-9001', qty: 1, binCode: 'B-02-01' },
    ],
  },
  {
    number: 'PO-1006',
    partnerName: 'Foldwell Packaging',
    dueDate: addDays(today, 2),
    locationCode: 'DEPOT',
    lines: [{ itemNo: 'PM-2002', qty: 200 }],
  },
];

export const createProductionOrders = (today: IsoDate): ProductionOrderData[] => [
  {
    number: 'MO-2001',
    pickNumber: 'PICK-2001',
    dueDate: today,
    output: { itemNo: 'FG-3001', qty: 80, uom: 'CASE', binCode: 'FG-01' },
    components: [
      { itemNo: 'RM-1001', qty: 12, pickBinCode: 'A-01-01', binCode: 'LINE-1' },
      { itemNo: 'RM-1003', qty: 6, pickBinCode: 'A-01-02', binCode: 'LINE-1' },
      { itemNo: 'RM-1002', qty: 72.5, pickBinCode: 'A-01-03', binCode: 'LINE-1' },
      { itemNo: 'RM-1005', qty: 4, pickBinCode: 'A-02-02', binCode: 'LINE-1' },
      { itemNo: 'PM-2001', qty: 960, pickBinCode: 'B-01-01', binCode: 'LINE-1' },
      { itemNo: 'RM-1009', qty: 1.9, binCode: 'LINE-1', autoFlushed: true },
    ],
  },
  {
    number: 'MO-2002',
    pickNumber: 'PICK-2002',
    dueDate: addDays(today, 1),
    output: { itemNo: 'FG-3002', qty: 40, uom: 'CASE', binCode: 'FG-02' },
    components: [
      { itemNo: 'RM-1003', qty: 5, pickBinCode: 'A-01-02', binCode: 'LINE-1' },
      { itemNo: 'RM-1004', qty: 36, pickBinCode: 'A-02-01', binCode: 'LINE-1' },
      { itemNo: 'RM-1007', qty: 8, pickBinCode: 'A-02-03', binCode: 'LINE-1' },
    ],
  },
  {
    number: 'MO-2003',
    dueDate: today,
    output: { itemNo: 'FG-3003', qty: 120, uom: 'BOX', binCode: 'FG-03' },
    components: [
      { itemNo: 'RM-1001', qty: 3, binCode: 'LINE-2' },
      { itemNo: 'RM-1002', qty: 22.5, binCode: 'LINE-2' },
      { itemNo: 'RM-1006', qty: 18, binCode: 'LINE-2' },
    ],
  },
  {
    number: 'MO-2004',
    pickNumber: 'PICK-2004',
    dueDate: addDays(today, 2),
    output: { itemNo: 'FG-3004', qty: 40, uom: 'CASE', binCode: 'FG-04' },
    components: [
      { itemNo: 'RM-1001', qty: 8, pickBinCode: 'A-01-01', binCode: 'LINE-1' },
      { itemNo: 'RM-1008', qty: 4, pickBinCode: 'DOCK-IN', binCode: 'LINE-1' },
    ],
  },
];

export const createSalesOrders = (today: IsoDate): OrderData[] => [
  {
    number: 'SO-3001',
    partnerName: 'Greenbasket Supermarkets',
    dueDate: today,
    lines: [
      { itemNo: 'FG-3001', qty: 80, uom: 'CASE', binCode: 'FG-01' },
      { itemNo: 'FG-3002', qty: 40, uom: 'CASE', binCode: 'FG-02' },
    ],
  },
  {
    number: 'SO-3002',
    partnerName: 'Corner Pantry Wholesale',
    dueDate: addDays(today, 1),
    lines: [
      { itemNo: 'FG-3002', qty: 10, uom: 'CASE', binCode: 'FG-02' },
      { itemNo: 'FG-3003', qty: 480, binCode: 'FG-03' },
    ],
  },
  {
    number: 'SO-3003',
    partnerName: 'Summit Hotels',
    dueDate: addDays(today, 2),
    shipComplete: true,
    lines: [
      { itemNo: 'FG-3001', qty: 15, uom: 'CASE', binCode: 'FG-01', assignedLots: [{ lotNo: 'GR5131', qty: 15 }] },
      { itemNo: 'FG-3003', qty: 30, uom: 'BOX', binCode: 'FG-03' },
    ],
  },
  {
    number: 'SO-3004',
    partnerName: 'Wholesome Home Delivery',
    dueDate: addDays(today, 4),
    lines: [{ itemNo: 'FG-3004', qty: 40, uom: 'CASE', binCode: 'FG-04' }],
  },
  {
    number: 'SO-3005',
    partnerName: 'Platform Nine Cafés',
    dueDate: today,
    locationCode: 'DEPOT',
    lines: [
      { itemNo: 'FG-3001', qty: 20, uom: 'CASE' },
      { itemNo: 'FG-3003', qty: 12, uom: 'BOX' },
    ],
  },
];
