export const activity = {
  title: 'Activity',
  period: { label: 'Period', days: '{{days}} days' },
  postings_one: '{{count}} posting',
  postings_other: '{{count}} postings',
  chart: 'Postings per day. {{days}}',
  empty: { title: 'No postings in this period', sentence: 'Work appears here once it is posted to Business Central.' },
  lists: {
    label: 'List',
    shorts: { title: 'Short picks', empty: 'No line was closed short in this period.' },
    typed: { title: 'Typed entries', empty: 'Every entry in this period was scanned.' },
    approvals: { title: 'Approvals', empty: 'No partial shipment was approved in this period.' },
  },
  truncated: 'Only the newest rows are listed. The chart counts every posting.',
  short: '{{amount}} short',
  partialShipment: 'Partial shipment',
  approvedBy: 'Approved by {{name}}',
};
