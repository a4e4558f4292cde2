export const erp = {
  editKind: {
    title: 'Correction or fresh recount?',
    message: 'Stock moved in Odoo after you first counted this item.',
    correction: 'A correction',
    correctionHelp: 'My earlier number was wrong. The later movement still applies.',
    recount: 'A fresh recount',
    recountHelp: "I counted again. This is what's on the shelf now.",
  },
} as const;
