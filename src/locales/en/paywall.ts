export const paywall = {
  productName: 'ShelfTally Premium',
  overview: { title: 'Scan it, check it, send\u00A0it.', description: 'Your counts stay yours if you cancel.' },
  features: {
    scanner: {
      title: 'Barcode scanner',
      summary: 'With the camera or a handheld',
      description: 'Point the camera or a handheld scanner at a product to find it and count it.',
    },
    analytics: {
      title: 'Charts and alerts',
      summary: 'See what differs while you count',
      description: 'Follow progress and accuracy, and see which items need attention first.',
    },
    filters: {
      title: 'Variance filters',
      summary: 'Go straight to the critical items',
      description: 'Narrow any list or report to the items that differ, match or are critical.',
    },
    pdf: {
      title: 'PDF reports',
      summary: 'Summary, charts and every line',
      description: 'Send a finished report with a summary, charts and every line you counted.',
    },
    erp: {
      title: 'ERP sync',
      summary: 'From Odoo and back again',
      description: 'Bring in your stock from Odoo, count it offline and send the results back.',
    },
    mapping: {
      title: 'Column mapping',
      summary: 'Import any spreadsheet layout',
      description: 'Import any spreadsheet as it is. Match its columns once and reuse them.',
    },
    support: {
      title: 'Priority support',
      summary: 'Your emails are answered first',
      description: 'Stuck in the middle of a count? Your email goes to the front of the queue.',
    },
  },
  terms: 'Renews monthly. Cancel any time.',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  waitingForStore: 'Waiting for the store…',
  refreshFailed: "We couldn't check with the store whether you already subscribe.",
  unlocked: 'Premium is unlocked. Thank you!',
  welcome: 'Welcome to Premium',
  alreadySubscribed: "You're subscribed",
  manage: 'Manage subscription',
  manageFailed: "The store didn't open. You can manage your subscription in your store account.",
  status: {
    free: 'Premium adds scanning, charts and more.',
    active: 'Paid until {{date}}.',
    noExpiry: 'Every feature is unlocked.',
    grace: "We haven't seen a renewal. Premium keeps working until {{date}}.",
    lapsed: 'Your counts are safe, and you can still count and export them.',
  },
  locked: {
    title: 'This is a Premium feature',
    message: 'Your counts are safe, and you can still count and export them.',
    action: 'See Premium',
  },
} as const;
