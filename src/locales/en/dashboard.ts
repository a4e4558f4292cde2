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
  noItems: {
    title: 'Add your products',
    message: 'This count is empty. Import a product list, or add items as you find them.',
    addItem: 'Add an item',
  },
  headline: {
    pending_zero: 'Everything is counted',
    pending_one: '{{count, number}} item to count',
    pending_other: '{{count, number}} items to count',
    finished: 'Count finished',
  },
  progress: 'Count progress',
  mainActions: {
    startCounting: 'Start counting',
    keepCounting: 'Keep counting',
    finish: 'Finish',
    reviewVariances: 'Review variances',
    shareReport: 'Share report',
    countAgain: 'Count again',
  },
  blindNotice: 'This is a blind count. The results stay hidden until you finish.',
  blindOffer: { title: 'Count blind?', description: 'Hide the expected quantities' },
  archivedNotice: "This count is archived. You can view and share it, but it can't be changed.",
  chart: {
    title: 'Variance by severity',
    seeTable: 'See table',
    green: 'Matching',
    yellow: 'Up to {{yellowMax}}%',
    orange: '{{yellowMax}}–{{orangeMax}}%',
    red: 'Over {{orangeMax}}%',
  },
  actions: {
    title: 'Needs attention',
    quantities: 'Expected {{expected}}, found {{counted}}',
    critical: {
      more_one: '{{count, number}} more critical item',
      more_other: '{{count, number}} more critical items',
      rule: 'Variance over {{orangeMax}}%',
    },
    pending: {
      more_one: '{{count, number}} more item to count',
      more_other: '{{count, number}} more items to count',
      rule: 'Still pending',
    },
    oversized: {
      more_one: '{{count, number}} more large variance',
      more_other: '{{count, number}} more large variances',
      rule: 'Variance of {{yellowMax}}–{{orangeMax}}%',
    },
    none: {
      title: 'Nothing needs attention',
      message: 'Every item is counted and within {{yellowMax}}%.',
      blindMessage: 'Every item is counted. Finish to see the results.',
    },
  },
  nextSteps: { title: 'Next steps', report: 'Share a report', reportDescription: 'As a spreadsheet or a PDF' },
  varianceTable: { title: 'Variance table', description: 'Expected and counted, side by side' },
  lock: {
    title: 'See what differs as you count',
    message: 'Progress, accuracy, a severity chart and the items that need attention first.',
    action: 'Unlock charts and alerts',
  },
} as const;
