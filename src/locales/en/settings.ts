export const settings = {
  plan: {
    title: 'Your plan',
    free: { name: 'Free', action: 'See Premium' },
    active: { name: 'Premium', action: 'View plan' },
    grace: { name: 'Renewal due', action: 'Renew' },
    lapsed: { name: 'Premium ended', action: 'Renew' },
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  counting: {
    title: 'Counting',
    rapidScan: 'Rapid scan mode',
    rapidScanHint: 'Each scan adds 1 to the count',
    scanSound: 'Scan sound',
    scanSoundHint: 'Beep when a code is read',
    erpConnection: 'ERP connection',
    erpConnectionHint: 'Your Odoo server and login',
  },
  thresholds: {
    title: 'Severity thresholds',
    note: 'These are fixed, so every count and report is graded the same way.',
  },
  support: {
    title: 'Support',
    standard: 'Email support',
    priorityHint: 'Get answered first',
    subject: 'Help with ShelfTally {{version}}',
    noMailApp: "This phone couldn't open a mail app. You can write to {{address}}.",
  },
  data: {
    title: 'Your data',
    storage: 'Encrypted on this phone',
    storageHint: 'For a backup, share a CSV from Reports',
    diagnostics: 'ShelfTally sends crash and speed reports. They never include item names or quantities.',
    deleteAll: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      "This removes every count, report and setting, and your ERP connection, from this phone. It can't be undone.",
    confirmMessagePremium:
      "$t(settings.data.confirmMessage)\n\nIt doesn't cancel your subscription. Premium unlocks again when you open the app online.",
    confirmAction: 'Delete everything',
  },
  version: 'ShelfTally {{version}}',
} as const;
