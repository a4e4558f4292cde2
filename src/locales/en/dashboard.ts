export const dashboard = {
  empty: {
    title: 'Start your first count',
    message: 'Bring in your product list. Everything after that works without a signal.',
    steps: {
      import: { title: 'Import your products', subtitle: 'Excel or CSV, as you have it' },
      count: { title: 'Count the shelves', subtitle: 'Search, type or scan' },
      share: { title: 'Share what differs', subtitle: 'Ready for your accountant' },
    },
  },
  metrics: {
    all: 'Total items',
    counted: 'Counted',
    pending: 'Pending',
    variance: 'Variance',
    matching: 'Matching',
    critical: 'Critical',
  },
  blindNotice: 'This is a blind count. The results stay hidden until you finish.',
} as const;
