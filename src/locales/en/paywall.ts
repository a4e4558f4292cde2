export const paywall = {
  locked: {
    title: 'This is a Premium feature',
    message: 'Your counts are safe, and you can still count and export them.',
    action: 'See Premium',
  },
} as const;
